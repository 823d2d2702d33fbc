import { Rect } from 'react-native-svg';

export const BRUSH_HANDLE_COLOR = '#EE7F14';

const TUFT_XS = [-16, -9, -2, 5, 12];

/** Five tufts for use inside an Svg. They hang from y = -15 to just below the origin. */
export function BristlesShape() {
  return TUFT_XS.map((x, tuftIndex) => (
    <Rect
      key={x}
      x={x}
      y={-15}
      width={5.6}
      height={17}
      rx={2.4}
      fill={tuftIndex % 2 === 0 ? '#FFFFFF' : '#9BE3EC'}
      stroke="#6CC9D6"
      strokeWidth={0.7}
    />
  ));
}
