import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MascotScene } from '../../components/artwork/scenes/MascotScene';
import { Card } from '../../components/common/Card';
import { IntroText } from '../../components/common/IntroText';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Pill } from '../../components/common/Pill';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { useFormatters } from '../../context/LocaleContext';
import { DEFAULT_PLAN } from '../../domain/plan';
import { useWindowSize } from '../../hooks/useWindowSize';
import { spacing } from '../../styles/layout';

const GUEST_AGE_BANDS = ['child', 'adult'];

export function GuestScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const duration = formatDuration(DEFAULT_PLAN.targetSec);
  const sceneHeight = useWindowSize().height * 0.2;

  return (
    <Screen kind="stack" title={t('guest.title')}>
      <IntroText>{t('guest.message')}</IntroText>
      {GUEST_AGE_BANDS.map((guestAgeBand) => (
        <Card
          key={guestAgeBand}
          label={t(`plan.ageBands.${guestAgeBand}.name`)}
          accessibilityHint={t(`guest.hints.${guestAgeBand}`)}
          onPress={() => navigation.replace('Timer', { guestAgeBand })}
          style={styles.choice}
        >
          <MascotScene accessoryIds={[guestAgeBand]} height={sceneHeight} />
          <View style={styles.texts}>
            <Text variant="title" size={24}>
              {t(`plan.ageBands.${guestAgeBand}.name`)}
            </Text>
            <Text variant="secondary" color="secondaryText">
              {t(`guest.hints.${guestAgeBand}`)}
            </Text>
            <Pill icon="play" label={duration} style={styles.duration} />
          </View>
        </Card>
      ))}
      <ListGroup>
        <ListRow
          icon="shield-checkmark"
          tone="success"
          title={t('guest.nothingSaved')}
          subtitle={t('guest.nothingSavedHint')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    maxHeight: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
  duration: { marginTop: spacing.sm },
});
