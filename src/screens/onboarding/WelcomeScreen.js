import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { LanguageButton } from '../../components/onboarding/LanguageButton';
import { WelcomeHero } from '../../components/onboarding/WelcomeHero';
import { spacing } from '../../styles/layout';

const BENEFIT_ICONS = { guidance: 'timer', streaks: 'flame', privacy: 'lock-closed' };

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen
      kind="full"
      footer={
        <>
          <Button label={t('welcome.start')} onPress={() => navigation.navigate('AgeStep')} />
          <Button
            variant="plain"
            label={t('welcome.restore')}
            onPress={() => navigation.navigate('RestoreBackup')}
          />
        </>
      }
    >
      <LanguageButton />
      <WelcomeHero />
      <View style={styles.benefits}>
        {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
          <ListRow
            key={benefit}
            icon={icon}
            title={t(`welcome.${benefit}.title`)}
            subtitle={t(`welcome.${benefit}.subtitle`)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  benefits: { paddingHorizontal: spacing.xl },
});
