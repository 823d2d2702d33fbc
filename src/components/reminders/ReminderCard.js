import { REMINDER_ICONS } from './reminderIcons';
import { useReminderStatus } from './useReminderStatus';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { ListGroup } from '../common/ListGroup';
import { SwitchRow } from '../common/SwitchRow';

/** The switch and status of the reminder of `kind`, above the rows in `children` that adjust it. */
export function ReminderCard({ kind, title, careSummary, footnote, children }) {
  const { setReminderEnabled } = useActions();
  const isEnabled = useAppStore((state) => state.reminders[kind].enabled);
  const status = useReminderStatus(kind, careSummary);

  return (
    <ListGroup footnote={footnote}>
      <SwitchRow
        icon={REMINDER_ICONS[kind]}
        tone={isEnabled ? 'accent' : 'neutral'}
        title={title}
        subtitle={status}
        isOn={isEnabled}
        onChange={(enabled) => setReminderEnabled(kind, enabled)}
      />
      {children}
    </ListGroup>
  );
}
