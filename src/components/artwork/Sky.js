import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { SparkleShape } from './SparkleShape';
import { ThemeProvider } from '../../context/ThemeContext';
import { shapes, spacing } from '../../styles/layout';
import { FadeIn } from '../common/FadeIn';

const CLOUD_PATH = 'M-22 9a9 9 0 0 1 1-18 14 14 0 0 1 26-4 11 11 0 0 1 15 6A8 8 0 0 1 20 9Z';
const MOON_PATH = 'M-5-22A23 23 0 1 0 22 6 19 19 0 0 1-5-22Z';

// Each star is [x, y, scale].
const STARS = [
  [-128, 44, 0.75],
  [-96, 108, 0.4],
  [-62, 24, 0.35],
  [78, 66, 0.35],
  [118, 34, 0.5],
  [140, 104, 0.8],
  [-150, 140, 0.35],
];

function Cloud({ x, y, scale }) {
  return (
    <Path
      d={CLOUD_PATH}
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill="#FFFFFF"
      opacity={0.85}
    />
  );
}

function Sun({ color }) {
  return (
    <G fill={color}>
      <Circle cx={0} cy={46} r={38} opacity={0.16} />
      <Circle cx={0} cy={46} r={29} opacity={0.28} />
      <Circle cx={0} cy={46} r={20} />
    </G>
  );
}

const SKIES = {
  morning: {
    colorScheme: 'light',
    gradient: ['#FFE9B8', '#FFB98A'],
    shapes: (
      <>
        <Sun color="#F7922B" />
        <Cloud x={-122} y={52} scale={1} />
        <Cloud x={128} y={36} scale={0.7} />
      </>
    ),
  },
  afternoon: {
    colorScheme: 'light',
    gradient: ['#A5DDF7', '#DFF4FB'],
    shapes: (
      <>
        <Sun color="#FFC233" />
        <Cloud x={24} y={62} scale={0.85} />
        <Cloud x={-128} y={40} scale={0.8} />
        <Cloud x={134} y={70} scale={1} />
      </>
    ),
  },
  evening: {
    colorScheme: 'dark',
    gradient: ['#5B4CC2', '#2A2270'],
    shapes: (
      <>
        <Path d={MOON_PATH} transform="translate(0 46)" fill="#FFD879" />
        {STARS.map(([x, y, scale]) => (
          <SparkleShape key={x} x={x} y={y} scale={scale} color="#FFD879" />
        ))}
      </>
    ),
  },
};

/** A card with the sky of `timeOfDay`. `children` use the theme that is legible on that sky. */
export function Sky({ timeOfDay, style, children }) {
  const { colorScheme, gradient, shapes: skyShapes } = SKIES[timeOfDay];
  return (
    <LinearGradient colors={gradient} start={[0, 0]} end={[0.6, 1]} style={[styles.sky, style]}>
      <FadeIn key={timeOfDay} style={styles.shapes}>
        <Svg aria-hidden width={360} height={170} viewBox="-180 0 360 170">
          {skyShapes}
        </Svg>
      </FadeIn>
      <ThemeProvider colorScheme={colorScheme}>{children}</ThemeProvider>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sky: {
    ...shapes.card,
    alignItems: 'center',
    padding: spacing.lg,
    paddingTop: 84,
    overflow: 'hidden',
  },
  shapes: { position: 'absolute', top: 0 },
});
