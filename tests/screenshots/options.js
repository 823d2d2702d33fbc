import { z } from 'zod';

import { LANGUAGES } from '../../src/domain/preferences';

const PHONES = {
  // An iPhone SE with Display Zoom.
  narrow: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  small: { viewport: { width: 375, height: 667 }, insets: { top: 20, bottom: 0 } },
  medium: { viewport: { width: 393, height: 852 }, insets: { top: 59, bottom: 34 } },
  large: { viewport: { width: 440, height: 956 }, insets: { top: 62, bottom: 34 } },
};

const options = z
  .object({
    THEME: z.enum(['light', 'dark']).default('light'),
    LOCALE: z.enum(LANGUAGES).default('en'),
    SIZE: z.enum(Object.keys(PHONES)).default('medium'),
  })
  .parse(process.env);

export const theme = options.THEME;
export const language = options.LOCALE;
export const phone = PHONES[options.SIZE];
export const outputDirectory = `screenshots/${theme}-${language}-${options.SIZE}`;
