import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StepHeader } from './StepHeader';
import { STEP_ROUTE_NAMES } from './steps';
import { spacing } from '../../styles/layout';
import { FlexibleScene } from '../artwork/scenes/FlexibleScene';
import { Button } from '../common/Button';
import { IntroText } from '../common/IntroText';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';

/**
 * The frame of a route in STEP_ROUTE_NAMES. `scene` holds the props of a MascotScene that shows the
 * answer, and `footer` replaces the Continue button.
 */
export function OnboardingStep({ title, message, scene, error, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stepIndex = STEP_ROUTE_NAMES.indexOf(useRoute().name);

  const continueButton = (
    <Button
      label={t('common.continue')}
      isDisabled={Boolean(error)}
      onPress={() => navigation.navigate(STEP_ROUTE_NAMES[stepIndex + 1])}
    />
  );

  return (
    <Screen
      kind="stack"
      header={<StepHeader stepIndex={stepIndex} />}
      footer={
        <>
          {error && <Notice tone="danger" message={error} />}
          {footer ?? continueButton}
        </>
      }
    >
      <View style={styles.titles}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {message && <IntroText>{message}</IntroText>}
      </View>
      {scene && <FlexibleScene {...scene} />}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs, marginTop: spacing.xs },
  title: { paddingHorizontal: spacing.xs },
});
