import Svg, { G, Path } from 'react-native-svg';

export function Pin({ color, isFilled }) {
  return (
    <Svg aria-hidden width={22} height={22} viewBox="0 0 24 24">
      <G
        transform="rotate(40 12 12)"
        stroke={color}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M8 3H16L15 9L18.5 14H5.5L9 9Z" fill={isFilled ? color : 'none'} />
        <Path d="M12 14V22" />
      </G>
    </Svg>
  );
}
