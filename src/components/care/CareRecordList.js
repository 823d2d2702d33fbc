import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { CARE_ICONS } from './careAppearance';
import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { sortCareRecords } from '../../domain/care';
import { parseIsoDate } from '../../domain/days';
import { useBrushTranslation } from '../../hooks/useBrushTranslation';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

const COLLAPSED_ROW_COUNT = 5;

/** The care records, newest first. A tap opens one to correct or delete it. */
export function CareRecordList() {
  const { t } = useBrushTranslation();
  const { formatDay } = useFormatters();
  const navigation = useNavigation();
  const records = sortCareRecords(useAppStore((state) => state.careRecords));
  const [isExpanded, setIsExpanded] = useState(false);
  if (records.length === 0) return null;

  const visibleRecords = isExpanded ? records : records.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <ListGroup title={t('care.pastRecords')}>
        {visibleRecords.map(({ id, kind, date, note }) => (
          <ListRow
            key={id}
            icon={CARE_ICONS[kind]}
            title={t(`care.${kind}.record`)}
            subtitle={[formatDay(parseIsoDate(date)), note].filter(Boolean).join('\n')}
            onPress={() => navigation.navigate('CareRecord', { kind, recordId: id })}
          />
        ))}
      </ListGroup>
      {visibleRecords.length < records.length && (
        <Button variant="plain" label={t('care.showAll')} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}
