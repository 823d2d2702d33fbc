import { useNavigation } from '@react-navigation/native';

import { CARE_ICONS, CARE_STATUS_TONES } from './careAppearance';
import { useAppStore } from '../../context/RuntimeContext';
import { useBrushTranslation } from '../../hooks/useBrushTranslation';
import { selectCareSummaries } from '../../store/careSelectors';
import { IconDisc } from '../common/IconDisc';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

/** Lists the care that is due within a week or overdue. A tap opens Care. */
export function CareNotice() {
  const { t } = useBrushTranslation();
  const navigation = useNavigation();
  const summaries = useAppStore(selectCareSummaries);
  const dueSummaries = Object.values(summaries).filter((summary) => summary.needsAttention);
  if (dueSummaries.length === 0) return null;

  return (
    <ListGroup>
      {dueSummaries.map(({ kind, status, remainingDayCount }) => (
        <ListRow
          key={kind}
          leading={<IconDisc icon={CARE_ICONS[kind]} tone={CARE_STATUS_TONES[status]} />}
          title={t(`care.${kind}.title`)}
          subtitle={t(`care.${kind}.notice.${status}`, { count: Math.abs(remainingDayCount) })}
          onPress={() => navigation.navigate('Care')}
        />
      ))}
    </ListGroup>
  );
}
