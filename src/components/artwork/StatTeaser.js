import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

const FLOSS_LINE_PATH = 'M4 46C16 46 16 32 27 32S38 38 46 30 58 12 70 11';

function getShapes(colors) {
  return {
    consistency: (
      <>
        <Circle cx={38} cy={32} r={27} stroke={colors.track} />
        <Path d="M38 5A27 27 0 1 1 13 22" stroke={colors.accent} />
        <Circle cx={38} cy={32} r={16} stroke={colors.track} />
        <Path d="M38 16A16 16 0 1 1 28 44.5" stroke={colors.success} />
      </>
    ),
    timeOfDay: (
      <>
        <Path d="M5 58V42M16 58V18M27 58V40" stroke={colors.morning} />
        <Path d="M38 58V48" stroke={colors.afternoon} />
        <Path d="M49 58V38M60 58V8M71 58V32" stroke={colors.evening} />
      </>
    ),
    flossing: (
      <>
        <Path d={`${FLOSS_LINE_PATH}V60H4Z`} fill={colors.flossTint} />
        <Path d={FLOSS_LINE_PATH} stroke={colors.floss} strokeWidth={3} />
        <Circle cx={70} cy={11} r={4} fill={colors.card} stroke={colors.floss} strokeWidth={3} />
      </>
    ),
    averageDuration: (
      <>
        <Path d="M2 8H74" stroke={colors.success} strokeWidth={2} strokeDasharray={[3, 5]} />
        <Path d="M8 56V38M23 56V28M38 56V32M53 56V22" stroke={colors.mutedBar} strokeWidth={10} />
        <Path d="M68 56V16" stroke={colors.accent} strokeWidth={10} />
      </>
    ),
  };
}

/** A fixed illustration of a Pro statistic. It shows none of the person's data. */
export function StatTeaser({ statId, width }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={width} height={(width * 64) / 76} viewBox="0 0 76 64">
      <G fill="none" strokeWidth={7} strokeLinecap="round">
        {getShapes(colors)[statId]}
      </G>
    </Svg>
  );
}
