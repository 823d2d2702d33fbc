import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BadgeShowcase } from '../../components/achievements/BadgeShowcase';
import { useAward } from '../../components/achievements/useAward';
import { useBadgeStates } from '../../components/achievements/useBadgeStates';
import { useBadgeTexts } from '../../components/achievements/useBadgeTexts';
import { Card } from '../../components/common/Card';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ShareButton } from '../../components/common/ShareButton';
import { Text } from '../../components/common/Text';
import { spacing } from '../../styles/layout';

function UnlockedBadgeDetail({ badge }) {
  const { t } = useTranslation();
  const award = useAward({ badgeId: badge.id });
  return (
    <Screen
      kind="sheet"
      header={<ScreenHeader kind="sheet" />}
      footer={<ShareButton award={award} />}
    >
      <BadgeShowcase
        artwork={award.artwork}
        pill={{
          tone: 'success',
          icon: 'checkmark-circle',
          label: t('achievements.unlockedOn', { date: award.date }),
        }}
        title={award.title}
        description={award.description}
      />
    </Screen>
  );
}

function LockedBadgeDetail({ badge }) {
  const { t } = useTranslation();
  const { getName, getRemainder, getRequirement } = useBadgeTexts();
  const { family, tier, threshold, count, goal } = badge;
  return (
    <Screen kind="sheet" header={<ScreenHeader kind="sheet" />}>
      <BadgeShowcase
        artwork={{ family, tier, threshold, isLocked: true }}
        pill={{ tone: 'neutral', icon: 'lock-closed', label: t('achievements.locked') }}
        title={getName(badge)}
        description={getRequirement(badge)}
      >
        <Card accessible style={styles.progressCard}>
          <View style={styles.progressTexts}>
            <Text isBold style={styles.remainder}>
              {getRemainder(badge)}
            </Text>
            <Text color="secondaryText">{t('common.fraction', { part: count, total: goal })}</Text>
          </View>
          <ProgressBar progress={count / goal} height={10} />
        </Card>
      </BadgeShowcase>
    </Screen>
  );
}

export function BadgeDetailScreen({ route }) {
  const badge = useBadgeStates().find(({ id }) => id === route.params.badgeId);
  return badge.unlockedAt ? (
    <UnlockedBadgeDetail badge={badge} />
  ) : (
    <LockedBadgeDetail badge={badge} />
  );
}

const styles = StyleSheet.create({
  progressCard: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.lg },
  progressTexts: { flexDirection: 'row', gap: spacing.md },
  remainder: { flex: 1 },
});
