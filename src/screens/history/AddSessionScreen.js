import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { Button } from '../../components/common/Button';
import { DateTimeRow } from '../../components/common/DateTimeRow';
import { ListGroup } from '../../components/common/ListGroup';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SwitchRow } from '../../components/common/SwitchRow';
import { DurationField } from '../../components/history/DurationField';
import { IncompleteNotice, PreviousDayNotice } from '../../components/history/SessionNotices';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { createLocalDate, getDayIndex, getMinuteOfDay } from '../../domain/days';
import {
  getDefaultManualStart,
  hasSessionAt,
  MANUAL_DURATION_SEC_RANGE,
  MIN_MANUAL_DAY_INDEX,
  parseManualEntry,
} from '../../domain/manualEntry';
import { isCompletedDuration } from '../../domain/sessions';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { selectStatistics } from '../../store/selectors';

/** The route's optional parameters are `dayIndex` and `flossed`. */
export function AddSessionScreen({ route }) {
  const { t } = useTranslation();
  const now = new Date(useAppStore((state) => state.nowMs));
  // A snapshot, so that the saved session does not count as a duplicate while the sheet closes.
  const [statistics] = useState(useAppStore(selectStatistics));
  const { dayStartHour, todayIndex } = statistics;
  const targetSec = useAppStore((state) => state.plan.targetSec);
  const { saveManualSession, showToast } = useActions();

  const [initialForm] = useState({
    ...getDefaultManualStart(route.params.dayIndex ?? todayIndex, { now, dayStartHour }),
    durationText: String(targetSec),
    flossed: route.params.flossed ?? false,
  });
  const [form, setForm] = useState(initialForm);
  const closeScreen = useDiscardGuard(!shallow(form, initialForm));
  const updateForm = (changes) => setForm({ ...form, ...changes });
  const { startDate, durationSec } = parseManualEntry(form, now);

  function handleSave() {
    saveManualSession({ startDate, durationSec, flossed: form.flossed });
    closeScreen();
    showToast({ message: t('history.form.saved') });
  }

  return (
    <Screen
      kind="sheet"
      title={t('common.addPastSession')}
      footer={
        <>
          {/* An expanded picker would push this error out of view. */}
          {!startDate && <Notice tone="danger" message={t('history.form.futureError')} />}
          <Button
            label={t('common.save')}
            isDisabled={!startDate || !durationSec}
            onPress={handleSave}
          />
        </>
      }
    >
      <DurationField
        text={form.durationText}
        durationSec={durationSec}
        targetSec={targetSec}
        onChange={(durationText) => updateForm({ durationText })}
      />

      {!durationSec && (
        <Notice
          tone="danger"
          message={t('history.form.durationError', MANUAL_DURATION_SEC_RANGE)}
        />
      )}
      {durationSec !== null && !isCompletedDuration(durationSec, targetSec) && (
        <IncompleteNotice targetSec={targetSec} />
      )}
      <ListGroup>
        <DateTimeRow
          icon="calendar"
          title={t('history.form.date')}
          mode="date"
          value={createLocalDate(form.dayIndex, 0)}
          minimumDate={createLocalDate(MIN_MANUAL_DAY_INDEX, 0)}
          maximumDate={now}
          onChange={(date) => updateForm({ dayIndex: getDayIndex(date) })}
        />
        <DateTimeRow
          icon="time"
          title={t('history.form.time')}
          mode="time"
          value={createLocalDate(form.dayIndex, form.minuteOfDay)}
          onChange={(date) => updateForm({ minuteOfDay: getMinuteOfDay(date) })}
        />
      </ListGroup>
      {startDate && hasSessionAt(statistics, startDate) && (
        <Notice message={t('history.form.duplicate')} />
      )}
      <PreviousDayNotice dayIndex={form.dayIndex} minuteOfDay={form.minuteOfDay} />
      <ListGroup>
        <SwitchRow
          icon="floss"
          tone="floss"
          title={t('history.flossed')}
          isOn={form.flossed}
          onChange={(flossed) => updateForm({ flossed })}
        />
      </ListGroup>
    </Screen>
  );
}
