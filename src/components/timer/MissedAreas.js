import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { AREA_IDS } from '../../domain/areas';
import { spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

/** Names the areas that were skipped or not reached. */
export function MissedAreas({ doneAreaIndexes }) {
  const { t } = useTranslation();
  const areaNames = useFormatters().formatAreaNames(
    AREA_IDS.filter((_, index) => !doneAreaIndexes.includes(index)),
  );
  if (areaNames.length === 0) return null;

  return (
    <Card>
      <Text isBold>{t('sessionComplete.missedAreas')}</Text>
      <View style={styles.names}>
        {areaNames.map((areaName) => (
          <Pill key={areaName} label={areaName} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
