import Ionicons from '@expo/vector-icons/Ionicons';
import Svg from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { FlossShape } from '../artwork/FlossShape';
import { ToothbrushShape } from '../artwork/ToothbrushShape';

export const TIME_OF_DAY_ICONS = { morning: 'sunny', afternoon: 'partly-sunny', evening: 'moon' };

export const GOAL_ICONS = { ...TIME_OF_DAY_ICONS, floss: 'floss' };

const CUSTOM_SHAPES = { floss: FlossShape, toothbrush: ToothbrushShape };

/** `name` is an Ionicons name or a key of CUSTOM_SHAPES, and `color` names a theme colour. */
export function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  const Shape = CUSTOM_SHAPES[name];
  if (Shape) {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 -4 104 104">
        <Shape color={colors[color]} />
      </Svg>
    );
  }
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
