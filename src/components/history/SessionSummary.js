import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StartSky } from './StartSky';
import { useFormatters } from '../../context/LocaleContext';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { listOtherAreaIds } from '../../domain/areas';
import { getSessionStart, getUnfinishedAreaIds } from '../../domain/sessions';
import { spacing } from '../../styles/layout';
import { Mascot } from '../artwork/Mascot';
import { Mouth } from '../artwork/mouth/Mouth';
import { Card } from '../common/Card';
import { Figure } from '../common/Figure';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { AreasFigure } from '../timer/AreasFigure';

const MOUTH_SCALE = 0.72;

function StatusPill({ isCompleted }) {
  const { t } = useTranslation();
  return (
    <Pill
      tone={isCompleted ? 'success' : 'accent'}
      label={t(isCompleted ? 'history.completed' : 'history.incomplete')}
    />
  );
}

function DurationFigure({ durationSec, caption }) {
  const { formatDuration, formatSpokenDuration } = useFormatters();
  return (
    <Figure
      value={formatDuration(durationSec)}
      caption={caption}
      label={`${formatSpokenDuration(durationSec)} ${caption}`}
    />
  );
}

function MouthSummary({ session, unfinishedAreaIds }) {
  const { t } = useTranslation();
  const { formatDay, formatDuration, formatSpokenDuration, formatTime } = useFormatters();
  const { dayIndex, minuteOfDay } = getSessionStart(session);
  return (
    <Card style={styles.card}>
      <View style={styles.mouth}>
        <Mouth scale={MOUTH_SCALE} doneAreaIds={listOtherAreaIds(unfinishedAreaIds)} isResult />
        <MaxFontScaleContext value={1}>
          <View style={styles.mouthCenter}>
            <Text variant="figure" aria-label={formatSpokenDuration(session.durationSec)} size={36}>
              {formatDuration(session.durationSec)}
            </Text>
            <StatusPill isCompleted={session.completed} />
          </View>
        </MaxFontScaleContext>
      </View>
      <View style={styles.figures}>
        <Figure value={formatTime(minuteOfDay)} caption={formatDay(dayIndex)} isText />
        <AreasFigure areasDone={session.areasDone} />
        <DurationFigure durationSec={session.targetSec} caption={t('history.detail.target')} />
      </View>
    </Card>
  );
}

function SkySummary({ session }) {
  const { t } = useTranslation();
  const { formatDayTitle } = useFormatters();
  const { dayIndex, minuteOfDay } = getSessionStart(session);
  return (
    <>
      <StartSky minuteOfDay={minuteOfDay} caption={formatDayTitle(dayIndex, 'fullDate')}>
        <View style={styles.mascot}>
          <Mascot mood={session.completed ? 'cheer' : 'smile'} size={112} />
        </View>
      </StartSky>
      <Card style={[styles.figures, styles.centered]}>
        <DurationFigure durationSec={session.durationSec} caption={t('sessionComplete.brushed')} />
        <StatusPill isCompleted={session.completed} />
        <DurationFigure durationSec={session.targetSec} caption={t('history.detail.target')} />
      </Card>
    </>
  );
}

/** The picture and figures of `session`: the mouth where its areas are known, and otherwise the sky. */
export function SessionSummary({ session }) {
  const unfinishedAreaIds = getUnfinishedAreaIds(session);
  return session.source === 'app' && unfinishedAreaIds ? (
    <MouthSummary session={session} unfinishedAreaIds={unfinishedAreaIds} />
  ) : (
    <SkySummary session={session} />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  mouth: { alignItems: 'center', justifyContent: 'center' },
  mouthCenter: { position: 'absolute', alignItems: 'center' },
  figures: { flexDirection: 'row' },
  centered: { alignItems: 'center' },
  mascot: { marginTop: spacing.lg },
});
