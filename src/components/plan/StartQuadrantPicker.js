import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { FACES, listAreasFrom, QUADRANTS } from '../../domain/areas';
import { useWindowSize } from '../../hooks/useWindowSize';
import { spacing } from '../../styles/layout';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** Makes each quadrant of the mouth in `children` a choice of `plan.startQuadrantId`. */
export function StartQuadrantPicker({ plan, onChange, children }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { isNarrow } = useWindowSize();
  const areas = listAreasFrom(plan.startQuadrantId);

  function renderQuadrant({ id, jaw, side }) {
    const position = areas.findIndex((area) => area.quadrant.id === id) / FACES.length + 1;
    const isSelected = position === 1;
    return (
      <Touchable
        key={id}
        role="radio"
        label={t('plan.pacing.startIn', { quadrant: t(`quadrants.${id}`) })}
        aria-checked={isSelected}
        isRepeatable
        onPress={() => onChange({ startQuadrantId: id })}
        style={[
          styles.quadrant,
          jaw === 'upper' ? styles.upper : styles.lower,
          side === 'left' ? styles.left : styles.right,
        ]}
      >
        {isSelected ? (
          <Pill icon="play" label={isNarrow ? formatNumber(position) : t('plan.pacing.start')} />
        ) : (
          <Pill tone="neutral" label={formatNumber(position)} />
        )}
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.diagram}>
        {children}
        {QUADRANTS.map(renderQuadrant)}
      </View>
      <Text variant="caption" color="secondaryText" isCentered style={styles.hint}>
        {t('plan.pacing.startHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { paddingVertical: spacing.xs },
  quadrant: { position: 'absolute', width: '50%', height: '50%', paddingVertical: spacing.md },
  upper: { top: 0 },
  lower: { bottom: 0, justifyContent: 'flex-end' },
  left: { left: 0, alignItems: 'flex-start' },
  right: { right: 0, alignItems: 'flex-end' },
  hint: { marginBottom: spacing.md },
});
