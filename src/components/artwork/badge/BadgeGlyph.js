import { Circle, Path, Rect } from 'react-native-svg';

import { FlossShape } from '../FlossShape';
import { FLAME_CORE_PATH, FLAME_PATH, TOOTH_PATH } from '../paths';
import { SparkleShape } from '../SparkleShape';

const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

function CalendarShape({ palette: { glyph, base }, children }) {
  return (
    <>
      <Rect x={12} y={16} width={76} height={72} rx={15} fill={glyph} />
      <Path d="M32 9v14M68 9v14" stroke={glyph} strokeWidth={9} {...LINE_PROPS} />
      <Path d="M12 36H88" stroke={base} strokeWidth={4} />
      {children}
    </>
  );
}

/** The symbol of a badge family, in a 100 by 100 box. */
export function BadgeGlyph({ family, palette }) {
  const { glyph, base, dark, detail } = palette;
  switch (family) {
    case 'sessions':
      return <Path d={TOOTH_PATH} fill={glyph} />;
    case 'floss':
      return <FlossShape color={glyph} />;
    case 'activeDays':
      return (
        <CalendarShape palette={palette}>
          <Path d="M34 61l11 11 21-22" stroke={base} strokeWidth={8} {...LINE_PROPS} />
        </CalendarShape>
      );
    case 'perfectMonth':
      return (
        <CalendarShape palette={palette}>
          <SparkleShape x={50} y={62} scale={2} color={detail} />
        </CalendarShape>
      );
    case 'earlyBird':
      return (
        <>
          <Path d="M22 66a28 28 0 0 1 56 0Z" fill={detail} />
          <Path
            d="M50 26V14M22 38l-8-8M78 38l8-8M4 68H96M24 82H76"
            stroke={glyph}
            strokeWidth={7}
            {...LINE_PROPS}
          />
        </>
      );
    case 'nightOwl':
      return (
        <>
          <Path d="M16 10l18 12Q50 17 66 22l18-12V58a34 34 0 0 1-68 0Z" fill={glyph} />
          <Circle cx={35} cy={47} r={9.5} fill={dark} stroke={detail} strokeWidth={7} />
          <Circle cx={65} cy={47} r={9.5} fill={dark} stroke={detail} strokeWidth={7} />
          <Path d="M44 61h12l-6 11Z" fill={detail} />
        </>
      );
    case 'streak':
    case 'streakMilestone':
      return (
        <>
          <Path d={FLAME_PATH} fill={glyph} />
          <Path d={FLAME_CORE_PATH} fill={detail} />
        </>
      );
  }
}
