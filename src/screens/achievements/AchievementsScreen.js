import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AchievementBadge } from '../../components/achievements/AchievementBadge';
import { AchievementGrid } from '../../components/achievements/AchievementGrid';
import { MonthBadges } from '../../components/achievements/MonthBadges';
import { useAchievementTexts } from '../../components/achievements/useAchievementTexts';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Text } from '../../components/common/Text';
import { TitledCard } from '../../components/common/TitledCard';
import { SummaryBanner } from '../../components/summary/SummaryBanner';
import { useAppStore } from '../../context/RuntimeContext';
import { findNearestAchievement, isMilestone } from '../../domain/achievements';
import { BADGE_FAMILIES, BADGES } from '../../domain/badges';
import { useWindowSize } from '../../hooks/useWindowSize';
import { selectAchievementStates } from '../../store/achievementSelectors';
import { lightColors } from '../../styles/colors';
import { shapes, spacing } from '../../styles/layout';

const CATEGORIES = [...new Set(BADGES.map(({ family }) => BADGE_FAMILIES[family].category))];

function NextUpBanner({ achievement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getAchievementTexts = useAchievementTexts();
  if (!achievement) return null;

  const { name, remainingText } = getAchievementTexts(achievement);
  return (
    <Banner
      leading={
        <View style={styles.disc}>
          <AchievementBadge achievement={{ ...achievement, isUnlocked: true }} size={56} />
        </View>
      }
      title={t('achievements.nextUp', { name })}
      subtitle={remainingText}
      onPress={() => navigation.navigate('AchievementDetail', { achievementId: achievement.id })}
    >
      <ProgressBar
        progress={achievement.count / achievement.goal}
        color="card"
        style={styles.progress}
      />
    </Banner>
  );
}

function BadgesPage({ achievements }) {
  const { t } = useTranslation();
  return (
    <>
      <NextUpBanner achievement={findNearestAchievement(achievements)} />
      {achievements.every(({ isUnlocked }) => isUnlocked) && (
        <Notice icon="trophy" message={t('achievements.allUnlocked')} />
      )}
      {CATEGORIES.map((category) => {
        const members = achievements.filter(
          ({ family }) => BADGE_FAMILIES[family].category === category,
        );
        return (
          <TitledCard key={category} title={t(`achievements.categories.${category}`)}>
            <AchievementGrid achievements={members} columnCount={members.length === 3 ? 3 : 2} />
          </TitledCard>
        );
      })}
    </>
  );
}

function MilestonesPage({ achievements }) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowSize();
  return (
    <>
      <TitledCard title={t('achievements.milestonesTitle')}>
        <AchievementGrid achievements={achievements} columnCount={isNarrow ? 3 : 4} />
      </TitledCard>
      <NextUpBanner achievement={achievements.find(({ count, goal }) => count < goal)} />
      <MonthBadges />
    </>
  );
}

const PAGES = { badges: BadgesPage, milestones: MilestonesPage };

export function AchievementsScreen() {
  const { t } = useTranslation();
  const [pageId, setPageId] = useState('badges');
  const Page = PAGES[pageId];
  const achievements = useAppStore(selectAchievementStates).filter(
    (achievement) => isMilestone(achievement) === (pageId === 'milestones'),
  );
  const counts = {
    unlocked: achievements.filter(({ isUnlocked }) => isUnlocked).length,
    total: achievements.length,
  };

  return (
    <Screen
      kind="tab"
      title={t('tabs.Achievements')}
      headerAccessory={
        <Card style={styles.count}>
          <Text
            variant="secondary"
            color="accentText"
            isBold
            maxFontSizeMultiplier={1}
            aria-label={t('achievements.unlockedCountLabel', counts)}
          >
            {t('achievements.unlockedCount', counts)}
          </Text>
        </Card>
      }
    >
      <SegmentedControl
        label={t('achievements.pagesLabel')}
        options={Object.keys(PAGES).map((value) => ({
          value,
          label: t(`achievements.pages.${value}`),
        }))}
        value={pageId}
        onChange={setPageId}
      />
      <SummaryBanner />
      <Page achievements={achievements} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: spacing.md, paddingVertical: 6 },
  disc: { ...shapes.capsule, padding: 6, backgroundColor: lightColors.card },
  progress: { marginTop: 6 },
});
