import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BadgeShowcase } from '../../components/achievements/BadgeShowcase';
import { useAward } from '../../components/achievements/useAward';
import { Button } from '../../components/common/Button';
import { Confetti } from '../../components/common/Confetti';
import { Screen } from '../../components/common/Screen';
import { ShareButton } from '../../components/common/ShareButton';
import { Text } from '../../components/common/Text';
import { useActions } from '../../context/RuntimeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHaptics } from '../../hooks/useHaptics';
import { spacing } from '../../styles/layout';

function QueueHeader({ position, total, onSkipAll }) {
  const { t } = useTranslation();
  return (
    <View style={styles.queueHeader}>
      <Text color="secondaryText" isBold>
        {t('achievements.queuePosition', { position, total })}
      </Text>
      {position < total && (
        <Button variant="plain" label={t('achievements.skipAll')} onPress={onSkipAll} />
      )}
    </View>
  );
}

/** Celebrates the route's `awards` one after another. */
export function CelebrationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { awards } = route.params;
  const [awardIndex, setAwardIndex] = useState(0);
  const award = useAward(awards[awardIndex]);
  const { dismissToast, markAwardsSeen } = useActions();

  const playPulse = useHaptics();
  const presentAward = useEffectEvent(() => {
    dismissToast();
    playPulse();
  });
  useEffect(() => presentAward(), [awardIndex]);
  useAnnouncement(`${award.kind}: ${award.title}`);

  function closeCelebration() {
    markAwardsSeen(awards);
    navigation.goBack();
  }

  function showNextAward() {
    markAwardsSeen([awards[awardIndex]]);
    setAwardIndex(awardIndex + 1);
  }

  return (
    <Screen
      kind="full"
      backdrop={<Confetti key={awardIndex} />}
      header={
        awards.length > 1 && (
          <QueueHeader
            position={awardIndex + 1}
            total={awards.length}
            onSkipAll={closeCelebration}
          />
        )
      }
      footer={
        <>
          <ShareButton key={awardIndex} award={award} />
          <Button
            variant="secondary"
            label={t('common.continue')}
            onPress={awardIndex < awards.length - 1 ? showNextAward : closeCelebration}
          />
        </>
      }
    >
      <BadgeShowcase
        key={awardIndex}
        artwork={award.artwork}
        pill={{ icon: 'sparkles', label: award.kind }}
        title={award.title}
        description={award.description}
      >
        {award.nextName && (
          <Text variant="secondary" color="secondaryText" isCentered>
            {t('achievements.nextUp', { name: award.nextName })}
          </Text>
        )}
      </BadgeShowcase>
    </Screen>
  );
}

const styles = StyleSheet.create({
  queueHeader: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
  },
});
