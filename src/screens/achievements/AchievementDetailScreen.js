import { useTranslation } from 'react-i18next';

import { AchievementShareButton } from '../../components/achievements/AchievementShareButton';
import { BadgeShowcase } from '../../components/achievements/BadgeShowcase';
import { useAchievementTexts } from '../../components/achievements/useAchievementTexts';
import { Card } from '../../components/common/Card';
import { MeterRow } from '../../components/common/MeterRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { isMilestone } from '../../domain/achievements';
import { selectAchievementStates } from '../../store/achievementSelectors';

function ProgressCard({ achievement: { count, goal }, remainingText }) {
  const { t } = useTranslation();
  return (
    <Card>
      <MeterRow
        icon="flag"
        title={remainingText}
        value={t('common.fraction', { part: count, total: goal })}
        progress={count / goal}
      />
    </Card>
  );
}

export function AchievementDetailScreen({ route }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const getAchievementTexts = useAchievementTexts();
  const achievement = useAppStore(selectAchievementStates).find(
    ({ id }) => id === route.params.achievementId,
  );
  const { name, title, description, requirement, remainingText } = getAchievementTexts(achievement);
  const header = <ScreenHeader kind="sheet" />;

  if (!achievement.isUnlocked) {
    const pill = { tone: 'neutral', icon: 'lock-closed', label: t('achievements.locked') };
    return (
      <Screen kind="sheet" header={header}>
        <BadgeShowcase
          achievement={achievement}
          pill={pill}
          title={name}
          description={requirement}
        />
        <ProgressCard achievement={achievement} remainingText={remainingText} />
      </Screen>
    );
  }

  const { unlockDayIndexes } = achievement;
  const label = t(isMilestone(achievement) ? 'achievements.reachedOn' : 'achievements.unlockedOn', {
    date: formatDay(unlockDayIndexes[0]),
    count: unlockDayIndexes.length,
  });
  return (
    <Screen
      kind="sheet"
      header={header}
      footer={<AchievementShareButton achievement={achievement} />}
    >
      <BadgeShowcase
        achievement={achievement}
        pill={{ tone: 'success', icon: 'checkmark-circle', label }}
        title={title}
        description={description}
      />
    </Screen>
  );
}
