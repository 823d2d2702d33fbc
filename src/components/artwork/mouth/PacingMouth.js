import { StyleSheet, View } from 'react-native';
import { G, Path } from 'react-native-svg';

import { getArchPoint, getQuadrantScale, getQuadrantTransform } from './arch';
import { Gums } from './Mouth';
import { MouthCanvas } from './MouthCanvas';
import { RAIL_PATHS } from './quadrantPaths';
import { QuadrantTeeth } from './QuadrantTeeth';
import { useTheme } from '../../../context/ThemeContext';
import { QUADRANTS } from '../../../domain/areas';
import { shapes, spacing } from '../../../styles/layout';
import { Text } from '../../common/Text';

export const FACE_COLORS = { outer: '#5FD6EA', inner: '#BBAFFA', chewing: '#FAC45F' };
const TOOTH_COLORS = { outer: '#FFFFFF', inner: '#FFFFFF', chewing: '#FFF0CC' };
const RAIL_PROPS = { fill: 'none', strokeWidth: 8, strokeLinecap: 'round' };

const SCALE = 0.66;
const LABEL_SIZE = 30;
const LABEL_POINTS = {
  outer: getArchPoint(0.46, 1, 26),
  inner: getArchPoint(0.5, -1, -26),
  chewing: getArchPoint(0.92, 0, 0),
};

function AreaLabel({ area: { quadrant, face }, durationSec }) {
  const { colors } = useTheme();
  const { x, y } = LABEL_POINTS[face];
  const { scaleX, scaleY } = getQuadrantScale(quadrant);
  const transform = [{ translateX: x * scaleX * SCALE }, { translateY: y * scaleY * SCALE }];
  return (
    <View
      style={[
        styles.label,
        { transform, backgroundColor: FACE_COLORS[face], borderColor: colors.card },
      ]}
    >
      <Text variant="secondary" color="onAccent" isBold allowFontScaling={false}>
        {durationSec}
      </Text>
    </View>
  );
}

/** A small mouth coloured by face, with `areaDurations` on `areas` and `children` at its centre. */
export function PacingMouth({ areas, areaDurations, children }) {
  return (
    <View style={styles.container}>
      <MouthCanvas scale={SCALE}>
        <Gums />
        {QUADRANTS.map((quadrant) => (
          <G key={quadrant.id} transform={getQuadrantTransform(quadrant)}>
            <QuadrantTeeth faceColors={TOOTH_COLORS} />
            {Object.entries(RAIL_PATHS).map(([face, railPath]) => (
              <Path key={face} d={railPath} stroke={FACE_COLORS[face]} {...RAIL_PROPS} />
            ))}
          </G>
        ))}
      </MouthCanvas>
      {areas.map((area, areaIndex) => (
        <AreaLabel key={areaIndex} area={area} durationSec={areaDurations[areaIndex]} />
      ))}
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginVertical: spacing.xs, alignItems: 'center', justifyContent: 'center' },
  label: {
    ...shapes.capsule,
    position: 'absolute',
    width: LABEL_SIZE,
    height: LABEL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
  },
  center: { position: 'absolute', width: 84 },
});
