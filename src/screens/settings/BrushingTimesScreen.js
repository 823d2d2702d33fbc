import { useTranslation } from 'react-i18next';

import { IntroText } from '../../components/common/IntroText';
import { ListGroup } from '../../components/common/ListGroup';
import { Screen } from '../../components/common/Screen';
import { BrushingTimesChoice } from '../../components/plan/BrushingTimesChoice';
import { RemindersRow } from '../../components/reminders/RemindersRow';
import { useActions, useAppStore } from '../../context/RuntimeContext';

export function BrushingTimesScreen() {
  const { t } = useTranslation();
  const brushingTimes = useAppStore((state) => state.plan.brushingTimes);
  const reminders = useAppStore((state) => state.reminders);
  const { requestNotificationPermission, setBrushingTimes, showToast } = useActions();

  function handleChange(nextTimes) {
    if (nextTimes.length > 0) setBrushingTimes(nextTimes);
    else showToast({ message: t('plan.brushingTimeRequired') });
    if (nextTimes.length > brushingTimes.length) requestNotificationPermission();
  }

  return (
    <Screen kind="stack" title={t('settings.brushingTimes.title')}>
      <IntroText>{t('settings.brushingTimes.message')}</IntroText>
      <BrushingTimesChoice
        brushingTimes={brushingTimes}
        reminders={reminders}
        hasReminder={(timeOfDay) => reminders[timeOfDay].enabled}
        onChange={handleChange}
      />
      <ListGroup>
        <RemindersRow />
      </ListGroup>
    </Screen>
  );
}
