import { View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { getTimeOfDay } from '../../domain/timesOfDay';
import { Sky } from '../artwork/Sky';
import { Text } from '../common/Text';

/** The time of `minuteOfDay` above `caption`, on the sky of that time of day. */
export function StartSky({ minuteOfDay, caption, children }) {
  const { formatTime } = useFormatters();
  return (
    <Sky timeOfDay={getTimeOfDay(Math.floor(minuteOfDay / 60))}>
      <View accessible>
        <Text variant="title" isCentered size={42}>
          {formatTime(minuteOfDay)}
        </Text>
        <Text isCentered>{caption}</Text>
      </View>
      {children}
    </Sky>
  );
}
