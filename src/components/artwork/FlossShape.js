import { G, Path } from 'react-native-svg';

/** A floss pick for use inside an Svg, in a 100 by 100 box. */
export function FlossShape({ color }) {
  const strokeProps = { fill: 'none', stroke: color, strokeLinecap: 'round' };
  return (
    <G transform="rotate(35 50 50)">
      <Path d="M26 8V24C26 52 74 52 74 24V8" strokeWidth={10} {...strokeProps} />
      <Path d="M26 11H74" strokeWidth={4} {...strokeProps} />
      <Path d="M38 43H62Q55 52 57 66Q59 80 50 104Q41 80 43 66Q45 52 38 43Z" fill={color} />
    </G>
  );
}
