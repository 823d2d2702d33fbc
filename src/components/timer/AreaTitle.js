import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActions, useAppStore } from '../../context/RuntimeContext';
import { AREAS } from '../../domain/areas';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/layout';
import { FadeIn } from '../common/FadeIn';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

/** The name of the active area, and the switch that has it spoken. */
export function AreaTitle({ activeAreaIndex }) {
  const { t } = useTranslation();
  const isSpoken = useAppStore((state) => state.preferences.spokenGuidance);
  const { updatePreferences } = useActions();
  const { quadrant, face } = AREAS[activeAreaIndex];

  return (
    <View style={styles.row}>
      <FadeIn
        key={activeAreaIndex}
        accessible
        role="heading"
        aria-label={t(`areas.${quadrant.id}.${face}`)}
        style={styles.titles}
      >
        <Text variant="title" isCentered numberOfLines={1} adjustsFontSizeToFit>
          {t(`quadrants.${quadrant.id}`)}
        </Text>
        <Text variant="heading" color="flossText" isCentered>
          {t(`faces.${face}`)}
        </Text>
      </FadeIn>
      <IconButton
        role="switch"
        aria-checked={isSpoken}
        label={t('timer.spokenGuidance')}
        icon={isSpoken ? 'chatbubble-ellipses' : 'chatbubble-ellipses-outline'}
        color={isSpoken ? 'accent' : 'secondaryText'}
        isRepeatable
        onPress={() => updatePreferences({ spokenGuidance: !isSpoken })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingTop: spacing.lg, paddingLeft: MIN_TOUCH_SIZE },
  titles: { flex: 1 },
});
