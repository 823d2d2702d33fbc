import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { DiagonalGradient } from './DiagonalGradient';
import { Mascot } from './Mascot';

const BACK_PATH = 'M88 47q0-6-6-6H68q-3 0-5 2l-5 5H18q-6 0-6 6v32h76Z';
const FRONT_PATH = 'M14 55h72q7 0 6.3 7l-2.6 24q-.7 7-7.7 7H18q-7 0-7.7-7L7.7 62q-.7-7 6.3-7Z';

const EMBLEM_PATHS = {
  check: 'M44.5 74.5l4 4 7-8.5',
  heart: 'M50 80c-11-7-5-14 0-8.5 5-5.5 11 1.5 0 8.5Z',
  arrow: 'M50 68.5v11M45 75l5 5 5-5',
  alert: 'M50 68v7M50 80v.1',
};

/** The mascot in a file folder. `emblem` is a key of EMBLEM_PATHS, and `mood` is the mascot's. */
export function BackupArtwork({ emblem, mood, size }) {
  const gradientId = useId();
  const emblemColor = emblem === 'alert' ? '#C2352B' : '#A24B00';
  const layerProps = { width: size, height: size, viewBox: '0 0 100 100', style: styles.layer };
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg {...layerProps}>
        <Ellipse cx={50} cy={95} rx={38} ry={3.5} fill="#A24B00" opacity={0.14} />
        <Path d={BACK_PATH} fill="#E0852B" />
      </Svg>
      <View style={[styles.layer, styles.mascot]}>
        <Mascot mood={mood} size={size * 0.76} />
      </View>
      <Svg {...layerProps}>
        <DiagonalGradient id={gradientId} startColor="#FBC766" endColor="#F7A053" />
        <Path d={FRONT_PATH} fill={`url(#${gradientId})`} />
        <Circle cx={50} cy={74} r={12} fill="#FFF6E6" />
        <Path
          d={EMBLEM_PATHS[emblem]}
          fill={emblem === 'heart' ? emblemColor : 'none'}
          stroke={emblemColor}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
  mascot: { left: '12%', top: '2%' },
});
