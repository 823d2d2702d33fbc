import { useCareRecordForm } from './useCareRecordForm';
import { CareDayRow } from '../../components/care/CareDayRow';
import { DueDatePreview } from '../../components/care/DueDatePreview';
import { NoteField } from '../../components/care/NoteField';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useFormatters } from '../../context/LocaleContext';
import { parseIsoDate } from '../../domain/days';
import { useBrushTranslation } from '../../hooks/useBrushTranslation';

/** `route.params` are the parameters of useCareRecordForm. */
export function CareRecordScreen({ route }) {
  const { t } = useBrushTranslation();
  const { formatDay } = useFormatters();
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
      {form.dueDayIndex !== undefined && (
        <DueDatePreview kind={kind} dueDayIndex={form.dueDayIndex} />
      )}
      <ListGroup>
        <CareDayRow
          title={t('care.form.date')}
          dayIndex={form.dayIndex}
          isInitiallyExpanded={isNew}
          onChange={form.setDayIndex}
        />
      </ListGroup>
      {form.isDuplicate && <Notice tone="danger" message={t('care.form.duplicate')} />}
      {!form.isDuplicate && form.newerRecord && (
        <Notice
          message={t('care.form.superseded', {
            date: formatDay(parseIsoDate(form.newerRecord.date)),
          })}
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
