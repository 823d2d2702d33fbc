import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { BrushingReminderCard } from '../../components/reminders/BrushingReminderCard';
import { CareReminderCard } from '../../components/reminders/CareReminderCard';
import { PermissionNotice } from '../../components/reminders/PermissionNotice';
import { useFormatters } from '../../context/LocaleContext';
import { CARE_REMINDER_MINUTE_OF_DAY } from '../../domain/reminderSchedule';

export function RemindersScreen() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();

  return (
    <Screen kind="stack" title={t('reminders.title')}>
      <PermissionNotice />
      <SectionTitle>{t('reminders.brushingSection')}</SectionTitle>
      <BrushingReminderCard kind="morning" />
      <BrushingReminderCard kind="afternoon" />
      <BrushingReminderCard kind="evening" footnote={t('reminders.brushingFootnote')} />
      <SectionTitle>{t('reminders.careSection')}</SectionTitle>
      <CareReminderCard careKind="brush_replaced" />
      <CareReminderCard
        careKind="dentist_visit"
        footnote={t('reminders.careFootnote', { time: formatTime(CARE_REMINDER_MINUTE_OF_DAY) })}
      />
    </Screen>
  );
}
