import Ionicons from '@expo/vector-icons/Ionicons';
import Svg from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { FlossShape } from '../artwork/FlossShape';

export const TIME_OF_DAY_ICONS = { morning: 'sunny', afternoon: 'partly-sunny', evening: 'moon' };

/** `name` is an Ionicons name or 'floss', and `color` is the name of a theme colour. */
export function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  if (name === 'floss') {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 -4 104 104">
        <FlossShape color={colors[color]} />
      </Svg>
    );
  }
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
