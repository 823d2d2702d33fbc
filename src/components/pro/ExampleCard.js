import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PRO_EXAMPLES } from './examples';
import { useTheme } from '../../context/ThemeContext';
import { shapes, spacing } from '../../styles/layout';
import { FadeIn } from '../common/FadeIn';
import { PageSwipe } from '../common/PageSwipe';
import { PageSwitcher } from '../common/PageSwitcher';
import { Pill } from '../common/Pill';
import { TitledCard } from '../common/TitledCard';

const FEATURE_IDS = Object.keys(PRO_EXAMPLES);

/** Pages through the labelled examples, starting with that of `initialFeatureId`. */
export function ExampleCard({ initialFeatureId = FEATURE_IDS[0] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [featureId, setFeatureId] = useState(initialFeatureId);
  const Example = PRO_EXAMPLES[featureId];
  const moveBy = (offset) =>
    setFeatureId(FEATURE_IDS.at((FEATURE_IDS.indexOf(featureId) + offset) % FEATURE_IDS.length));
  const paging = {
    previous: { label: t('pro.previousExample'), onPress: () => moveBy(-1) },
    next: { label: t('pro.nextExample'), onPress: () => moveBy(1) },
  };

  return (
    <TitledCard
      title={t(`pro.examples.${featureId}`)}
      accessory={<Pill label={t('pro.example')} />}
    >
      <PageSwipe testID="example-swipe" {...paging}>
        <FadeIn key={featureId} style={styles.example}>
          <Example />
        </FadeIn>
      </PageSwipe>
      <View style={styles.switcher}>
        <PageSwitcher {...paging}>
          <View style={styles.dots}>
            {FEATURE_IDS.map((id) => (
              <View
                key={id}
                style={[
                  styles.dot,
                  { backgroundColor: id === featureId ? colors.accent : colors.track },
                ]}
              />
            ))}
          </View>
        </PageSwitcher>
      </View>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  // All examples have the height of a chart, so that paging does not move the arrows.
  example: { minHeight: 130, justifyContent: 'center' },
  switcher: { marginVertical: -spacing.sm },
  dots: { flexDirection: 'row', gap: 6 },
  dot: { ...shapes.capsule, width: 7, height: 7 },
});
