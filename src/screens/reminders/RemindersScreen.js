import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { SyncFailureNotice } from '../../components/common/SyncFailureNotice';
import { CareReminderCard } from '../../components/reminders/CareReminderCard';
import { DailyReminderCard } from '../../components/reminders/DailyReminderCard';
import { PermissionNotice } from '../../components/reminders/PermissionNotice';
import { useFormatters } from '../../context/LocaleContext';
import { CARE_REMINDER_MINUTE_OF_DAY } from '../../domain/reminderSchedule';

export function RemindersScreen() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();

  return (
    <Screen kind="stack" title={t('reminders.title')}>
      <PermissionNotice />
      <SyncFailureNotice syncName="reminders" message={t('reminders.schedulingFailed')} />
      <SectionTitle>{t('reminders.brushingSection')}</SectionTitle>
      <DailyReminderCard kind="morning" />
      <DailyReminderCard kind="afternoon" />
      <DailyReminderCard kind="evening" />
      <DailyReminderCard kind="floss" footnote={t('reminders.brushingFootnote')} />
      <SectionTitle>{t('reminders.careSection')}</SectionTitle>
      <CareReminderCard careKind="brush_replaced" />
      <CareReminderCard
        careKind="dentist_visit"
        footnote={t('reminders.careFootnote', { time: formatTime(CARE_REMINDER_MINUTE_OF_DAY) })}
      />
    </Screen>
  );
}
