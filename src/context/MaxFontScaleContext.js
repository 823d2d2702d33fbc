import { createContext } from 'react';

/** Limits Dynamic Type for all Text inside a layout of fixed size, such as a ring or a grid. */
export const MaxFontScaleContext = createContext(Infinity);
