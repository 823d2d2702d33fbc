import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SessionRewards } from '../../components/achievements/SessionRewards';
import { Button } from '../../components/common/Button';
import { Confetti } from '../../components/common/Confetti';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { SwitchRow } from '../../components/common/SwitchRow';
import { Text } from '../../components/common/Text';
import { BrushedMouth } from '../../components/timer/BrushedMouth';
import { LateSessionOffer } from '../../components/timer/LateSessionOffer';
import { MissedAreas } from '../../components/timer/MissedAreas';
import { SessionFigures } from '../../components/timer/SessionFigures';
import { useFormatters } from '../../context/LocaleContext';
import { useActions } from '../../context/RuntimeContext';
import { AREA_COUNT } from '../../domain/areas';
import { useSession } from '../../hooks/useSession';

function getHeadlineKey(session, milestone) {
  if (!session.completed) return 'sessionComplete.incomplete';
  if (milestone) return `milestones.${milestone}`;
  return session.areasDone === AREA_COUNT
    ? 'sessionComplete.allAreas'
    : 'sessionComplete.mostAreas';
}

export function SessionCompleteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatCompletionThreshold } = useFormatters();
  const { sessionId, doneAreaIndexes, milestone } = route.params;
  const session = useSession(sessionId);
  const { setSessionFlossed } = useActions();
  const headlineKey = getHeadlineKey(session, milestone);
  const threshold = formatCompletionThreshold(session.targetSec);

  return (
    <Screen
      kind="full"
      backdrop={milestone && <Confetti />}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      }
    >
      <BrushedMouth
        doneAreaIndexes={doneAreaIndexes}
        mood={session.completed ? 'cheer' : 'smile'}
      />
      <View style={styles.headline}>
        <Text role="heading" variant="title" isCentered>
          {t(`${headlineKey}.title`)}
        </Text>
        <Text variant="secondary" color="secondaryText" isCentered>
          {t(`${headlineKey}.message`, { threshold })}
        </Text>
      </View>
      <SessionFigures session={session} />
      <ListGroup>
        <SwitchRow
          icon="floss"
          tone="floss"
          title={t('sessionComplete.flossQuestion')}
          subtitle={t(session.flossed ? 'sessionComplete.flossSaved' : 'sessionComplete.flossTip')}
          isOn={session.flossed}
          onChange={(flossed) => setSessionFlossed(sessionId, flossed)}
        />
      </ListGroup>
      <LateSessionOffer session={session} />
      <SessionRewards session={session} milestone={milestone} />
      <MissedAreas doneAreaIndexes={doneAreaIndexes} />
      <ListGroup>
        <ListRow
          icon="sparkles"
          title={t('sessionComplete.closingTipTitle')}
          subtitle={t('sessionComplete.closingTip')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { marginBottom: 2 },
});
