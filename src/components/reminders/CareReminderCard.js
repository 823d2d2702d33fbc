import { IntervalRow } from './IntervalRow';
import { ReminderCard } from './ReminderCard';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { CARE_REMINDER_KINDS } from '../../domain/care';
import { useBrushTranslation } from '../../hooks/useBrushTranslation';
import { selectCareSummaries } from '../../store/careSelectors';

/** The interval also sets the due date on Care, so it stays adjustable while the reminder is off. */
export function CareReminderCard({ careKind, footnote }) {
  const { t } = useBrushTranslation();
  const { updateReminder } = useActions();
  const kind = CARE_REMINDER_KINDS[careKind];
  const reminder = useAppStore((state) => state.reminders[kind]);
  const careSummary = useAppStore((state) => selectCareSummaries(state)[careKind]);

  return (
    <ReminderCard
      kind={kind}
      title={t(`reminders.${kind}.title`)}
      careSummary={careSummary}
      footnote={footnote}
    >
      <IntervalRow
        kind={kind}
        reminder={reminder}
        isCompact
        onChange={(changes) => updateReminder(kind, changes)}
      />
    </ReminderCard>
  );
}
