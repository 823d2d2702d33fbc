import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { listAreasFrom } from '../../domain/areas';
import { getAreaDurations } from '../../domain/pacing';
import { PacingMouth } from '../artwork/mouth/PacingMouth';
import { Text } from '../common/Text';

/** Shows the seconds that `plan` gives each area. */
export function AreaDurationsDiagram({ plan }) {
  const { t } = useTranslation();
  const { formatSpokenDuration } = useFormatters();
  const areaDurations = getAreaDurations(plan);
  const areas = listAreasFrom(plan.startQuadrantId);
  const areaSummaries = areas.map(
    ({ id }, areaIndex) => `${t(`areas.${id}`)}, ${formatSpokenDuration(areaDurations[areaIndex])}`,
  );

  return (
    <View accessible role="img" aria-label={areaSummaries.join('. ')}>
      <PacingMouth areas={areas} areaDurations={areaDurations}>
        <Text variant="secondary" color="secondaryText" isCentered allowFontScaling={false}>
          {t('plan.pacing.secondsPerArea')}
        </Text>
      </PacingMouth>
    </View>
  );
}
