import { useTranslation } from 'react-i18next';

import { FlexibleScene } from '../../components/artwork/scenes/FlexibleScene';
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
      <FlexibleScene accessoryIds={brushingTimes} mood="smile" />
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
