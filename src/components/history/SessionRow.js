import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { AREA_COUNT } from '../../domain/areas';
import { getSessionHour, getSessionMinuteOfDay } from '../../domain/days';
import { getTimeOfDay } from '../../domain/timesOfDay';
import { spacing } from '../../styles/layout';
import { TIME_OF_DAY_ICONS } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';

function getDetailKey({ source, areasDone }) {
  if (source !== 'app') return `history.sources.${source}`;
  return areasDone === AREA_COUNT ? 'history.allAreas' : 'common.areasDone';
}

export function SessionRow({ session }) {
  const { t } = useTranslation();
  const { formatDuration, formatSpokenDuration, formatTime } = useFormatters();
  const navigation = useNavigation();
  const time = formatTime(getSessionMinuteOfDay(session));
  const detail = t(getDetailKey(session), { done: session.areasDone, total: AREA_COUNT });
  const pills = [
    !session.completed && { tone: 'accent', label: t('history.incomplete') },
    session.flossed && { tone: 'floss', label: t('history.flossed') },
  ].filter(Boolean);
  const labelParts = [
    time,
    formatSpokenDuration(session.durationSec),
    detail,
    ...pills.map((pill) => pill.label),
  ];

  return (
    <ListRow
      icon={TIME_OF_DAY_ICONS[getTimeOfDay(getSessionHour(session))]}
      title={time}
      subtitle={`${formatDuration(session.durationSec)} · ${detail}`}
      label={labelParts.join(', ')}
      accessory={
        <View style={styles.pills}>
          {pills.map((pill) => (
            <Pill key={pill.tone} {...pill} />
          ))}
        </View>
      }
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    />
  );
}

const styles = StyleSheet.create({
  pills: {
    maxWidth: '36%',
    alignItems: 'flex-end',
    gap: spacing.xs,
    marginHorizontal: -spacing.xs,
  },
});
