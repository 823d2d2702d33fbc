import { useTranslation } from 'react-i18next';

import { useCareRecordForm } from './useCareRecordForm';
import { NoteField } from '../../components/care/NoteField';
import { Button } from '../../components/common/Button';
import { DateTimeRow } from '../../components/common/DateTimeRow';
import { ListGroup } from '../../components/common/ListGroup';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { MAX_RECORD_AGE_DAYS } from '../../domain/care';
import { createLocalDate, getDayIndex, parseIsoDate } from '../../domain/days';
import { selectCalendarDayIndex } from '../../store/selectors';

/** `route.params` are the parameters of useCareRecordForm. */
export function CareRecordScreen({ route }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const todayIndex = useAppStore(selectCalendarDayIndex);
  const form = useCareRecordForm(route.params);
  const { kind, recordId } = route.params;
  const isNew = !recordId;

  return (
    <Screen
      kind="sheet"
      title={t(isNew ? `care.${kind}.add` : `care.${kind}.record`)}
      footer={
        <Button label={t('common.save')} isDisabled={form.isDuplicate} onPress={form.saveRecord} />
      }
    >
      <ListGroup>
        <DateTimeRow
          mode="date"
          icon="calendar"
          title={t('care.form.date')}
          value={createLocalDate(form.dayIndex)}
          minimumDate={createLocalDate(todayIndex - MAX_RECORD_AGE_DAYS)}
          maximumDate={createLocalDate(todayIndex)}
          isInitiallyExpanded={isNew}
          onChange={(date) => form.setDayIndex(getDayIndex(date))}
        />
      </ListGroup>
      {form.isDuplicate && <Notice tone="danger" message={t('care.form.duplicate')} />}
      {!form.isDuplicate && form.newerRecord && (
        <Notice
          message={t('care.form.superseded', {
            date: formatDay(parseIsoDate(form.newerRecord.date)),
          })}
          action={isNew && { label: t('care.form.moveLatest'), onPress: form.moveNewerRecord }}
        />
      )}
      <NoteField
        value={form.note}
        placeholder={t(`care.${kind}.notePlaceholder`)}
        onChange={form.setNote}
      />
      {!isNew && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('care.form.delete')}
          isCompact
          onPress={form.deleteRecord}
        />
      )}
    </Screen>
  );
}
