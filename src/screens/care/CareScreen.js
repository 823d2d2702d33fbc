import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { CareRecordList } from '../../components/care/CareRecordList';
import { DentistCard } from '../../components/care/DentistCard';
import { ToothbrushCard } from '../../components/care/ToothbrushCard';
import { ListGroup } from '../../components/common/ListGroup';
import { Screen } from '../../components/common/Screen';
import { RemindersRow } from '../../components/reminders/RemindersRow';
import { useAppStore } from '../../context/RuntimeContext';
import { selectCareSummaries } from '../../store/careSelectors';

export function CareScreen() {
  const { t } = useTranslation();
  const summaries = useAppStore(selectCareSummaries);
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <Screen kind="tab" title={t('tabs.Care')} scrollRef={scrollRef}>
      <ToothbrushCard summary={summaries.brush_replaced} />
      <DentistCard summary={summaries.dentist_visit} />
      <ListGroup>
        <RemindersRow />
      </ListGroup>
      <CareRecordList />
    </Screen>
  );
}
