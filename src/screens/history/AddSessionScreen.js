import { useState } from 'react';
import { useTranslation } from 'react-i18next';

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
  MANUAL_DURATION_SEC_RANGE,
  parseManualEntry,
} from '../../domain/manualEntry';
import { isCompletedDuration } from '../../domain/sessions';
import { selectTodayIndex } from '../../store/selectors';

/** The route's optional parameters are `dayIndex` and `flossed`. */
export function AddSessionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const now = new Date(useAppStore((state) => state.nowMs));
  const todayIndex = useAppStore(selectTodayIndex);
  const dayStartHour = useAppStore((state) => state.preferences.dayStartHour);
  const targetSec = useAppStore((state) => state.plan.targetSec);
  const { saveManualSession, showToast } = useActions();

  const [form, setForm] = useState({
    ...getDefaultManualStart(route.params.dayIndex ?? todayIndex, { now, dayStartHour }),
    durationText: String(targetSec),
    flossed: route.params.flossed ?? false,
  });
  const updateForm = (changes) => setForm({ ...form, ...changes });
  const { startDate, durationSec } = parseManualEntry(form, now);

  function handleSave() {
    saveManualSession({ startDate, durationSec, flossed: form.flossed });
    navigation.goBack();
    showToast({ message: t('history.form.saved') });
  }

  return (
    <Screen
      kind="sheet"
      title={t('common.addPastSession')}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!startDate || !durationSec}
          onPress={handleSave}
        />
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
      {startDate ? (
        <PreviousDayNotice dayIndex={form.dayIndex} minuteOfDay={form.minuteOfDay} />
      ) : (
        <Notice tone="danger" message={t('history.form.futureError')} />
      )}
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
