import { memo, useId } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../../context/ThemeContext';
import { FONT_FAMILIES } from '../../../styles/typography';
import { DiagonalGradient } from '../DiagonalGradient';
import { SparkleShape } from '../SparkleShape';
import { BadgeGlyph } from './BadgeGlyph';
import { FAMILY_ARTWORK, GOLD_PALETTE, LOCKED_PALETTES } from './families';
import { Crown, Laurel, Ribbon } from './Ornaments';

// The 120 unit badge, with a margin for its ornaments.
const VIEW_BOX = '-7 -12 134 134';
const VIEW_BOX_SIZE = 134;
const WHITE = '#FFFFFF';

function BadgeBody({ outline, palette, rimPalette }) {
  const id = useId();
  return (
    <G strokeLinejoin="round">
      <DiagonalGradient id={`${id}rim`} startColor={rimPalette.light} endColor={rimPalette.base} />
      <DiagonalGradient id={`${id}face`} startColor={palette.base} endColor={palette.dark} />
      <Defs>
        <LinearGradient id={`${id}gloss`} x1="0" y1="0" x2="0.85" y2="1">
          <Stop offset="0.44" stopColor={WHITE} stopOpacity={0.2} />
          <Stop offset="0.444" stopColor={WHITE} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Path
        d={outline}
        transform="translate(0 3.5)"
        fill={rimPalette.dark}
        stroke={rimPalette.dark}
        strokeWidth={9}
      />
      <Path d={outline} fill={`url(#${id}rim)`} stroke={`url(#${id}rim)`} strokeWidth={9} />
      <G transform="translate(60 58) scale(0.86) translate(-60 -58)">
        <Path d={outline} fill={palette.base} />
        <Path d={outline} fill={`url(#${id}face)`} opacity={0.55} />
        <Path
          d={outline}
          fill={`url(#${id}gloss)`}
          stroke={palette.glyph}
          strokeOpacity={0.65}
          strokeWidth={2}
        />
      </G>
    </G>
  );
}

/**
 * `family` is a key of FAMILY_ARTWORK. From `tier` 2 it has a gold rim, from 3 a laurel, and at 4
 * a crown. A `threshold` above 1 appears on a ribbon.
 */
export const Badge = memo(function Badge({ family, tier, threshold, isLocked, size }) {
  const { colorScheme } = useTheme();
  const { outline, palette: familyPalette } = FAMILY_ARTWORK[family];
  const palette = isLocked ? LOCKED_PALETTES[colorScheme] : { ...familyPalette, glyph: WHITE };
  const ornamentPalette = isLocked ? palette : GOLD_PALETTE;
  const hasRibbon = threshold > 1;
  const unit = size / VIEW_BOX_SIZE;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        {tier >= 3 && <Laurel palette={ornamentPalette} />}
        <BadgeBody
          outline={outline}
          palette={palette}
          rimPalette={tier >= 2 ? ornamentPalette : palette}
        />
        <G transform={hasRibbon ? 'translate(36 31) scale(0.48)' : 'translate(32 30) scale(0.56)'}>
          <BadgeGlyph family={family} palette={palette} />
        </G>
        {hasRibbon && <Ribbon palette={palette} />}
        {tier >= 4 && <Crown palette={ornamentPalette} gemColor={palette.dark} />}
        {!isLocked && <SparkleShape x={90} y={26} scale={0.8} color={WHITE} />}
        {!isLocked && tier >= 2 && <SparkleShape x={30} y={68} scale={0.45} color={WHITE} />}
        {!isLocked && tier >= 2 && <SparkleShape x={9} y={12} scale={0.7} />}
      </Svg>
      {hasRibbon && (
        <Text
          allowFontScaling={false}
          style={[
            styles.threshold,
            { top: 98.5 * unit, fontSize: 17 * unit, lineHeight: 24 * unit, color: palette.glyph },
          ]}
        >
          {threshold}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  threshold: {
    position: 'absolute',
    left: 0,
    right: 0,
    fontFamily: FONT_FAMILIES[900],
    textAlign: 'center',
  },
});
