import { z } from 'zod';

import { LANGUAGES } from '../../src/domain/preferences';
import { PHONES } from '../utils/browser';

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
