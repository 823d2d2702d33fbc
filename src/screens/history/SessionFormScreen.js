import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSessionForm } from './useSessionForm';
import { Flame } from '../../components/artwork/Flame';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { DateTimeRow } from '../../components/common/DateTimeRow';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SwitchRow } from '../../components/common/SwitchRow';
import { DurationRow } from '../../components/history/DurationRow';
import { IncompleteNotice } from '../../components/history/IncompleteNotice';
import { StartSky } from '../../components/history/StartSky';
import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { createLocalDate, getDayIndex, getMinuteOfDay } from '../../domain/days';
import { MIN_MANUAL_DAY_INDEX } from '../../domain/manualEntry';
import { selectNow, selectTodayIndex } from '../../store/selectors';
import { spacing } from '../../styles/layout';

function StartPresets({ form: { presets, fields, setStart } }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.presets}>
      {presets.map(({ id, start }) => {
        const isSelected =
          start.dayIndex === fields.dayIndex && start.minuteOfDay === fields.minuteOfDay;
        return (
          <Chip
            key={id}
            role="radio"
            aria-checked={isSelected}
            variant={isSelected ? 'selected' : 'raised'}
            title={t(`history.form.presets.${id}`)}
            isRepeatable
            onPress={() => setStart(start)}
          />
        );
      })}
    </View>
  );
}

function FormNotices({ form }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  return (
    <>
      {form.increasedStreak !== null && (
        <ListGroup>
          <ListRow
            leading={<Flame size={32} />}
            title={t('history.form.increasedStreak', { count: form.increasedStreak })}
          />
        </ListGroup>
      )}
      {form.durationSec !== null && !form.isCompleted && (
        <IncompleteNotice targetSec={form.targetSec} />
      )}
      {form.isDuplicate && <Notice message={t('history.form.duplicate')} />}
      {form.countedDayIndex < form.fields.dayIndex && (
        <Notice
          icon="moon"
          message={t('history.previousDayNotice', {
            date: formatDay(form.countedDayIndex, 'weekdayMonthDay'),
          })}
        />
      )}
    </>
  );
}

/** The start's error is beside Save, because an expanded picker would push it out of view. */
function FormFooter({ form: { durationSec, isInFuture, saveSession } }) {
  const { t } = useTranslation();
  return (
    <>
      {isInFuture && <Notice tone="danger" message={t('history.form.futureError')} />}
      <Button
        label={t('common.save')}
        isDisabled={isInFuture || durationSec === null}
        onPress={saveSession}
      />
    </>
  );
}

/** `route.params` are the parameters of useSessionForm. */
export function SessionFormScreen({ route }) {
  const { t } = useTranslation();
  const { formatDayPart, formatDuration } = useFormatters();
  const now = useAppStore(selectNow);
  const todayIndex = useAppStore(selectTodayIndex);
  const form = useSessionForm(route.params);
  const { fields, durationSec, updateFields } = form;
  const captionParts = [
    formatDayPart(fields, todayIndex),
    durationSec && formatDuration(durationSec),
  ];

  return (
    <Screen
      kind="sheet"
      title={t(route.params.sessionId ? 'history.form.editTitle' : 'history.addToDay')}
      footer={<FormFooter form={form} />}
    >
      <StartSky
        minuteOfDay={fields.minuteOfDay}
        caption={captionParts.filter(Boolean).join(' · ')}
      />
      {form.presets.length > 0 && <StartPresets form={form} />}
      <ListGroup>
        <DateTimeRow
          icon="calendar"
          title={t('history.form.date')}
          mode="date"
          value={createLocalDate(fields.dayIndex, 0)}
          minimumDate={createLocalDate(MIN_MANUAL_DAY_INDEX, 0)}
          maximumDate={now}
          onChange={(date) => form.setDayIndex(getDayIndex(date))}
        />
        <DateTimeRow
          icon="time"
          title={t('history.form.time')}
          mode="time"
          value={createLocalDate(fields.dayIndex, fields.minuteOfDay)}
          onChange={(date) => form.setMinuteOfDay(getMinuteOfDay(date))}
        />
        <DurationRow
          minutesText={fields.minutesText}
          secondsText={fields.secondsText}
          onChange={updateFields}
        />
        <SwitchRow
          icon="floss"
          tone="floss"
          title={t('history.flossed')}
          isOn={fields.flossed}
          onChange={(flossed) => updateFields({ flossed })}
        />
      </ListGroup>
      <FormNotices form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
