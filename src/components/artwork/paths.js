// Outlines in a 100 by 100 box that several pieces of artwork share.

export const TOOTH_PATH =
  'M50 17C43 17 39 10 29 10 16 10 9 21 9 34c0 11 6 18 9 28 3 12 4 29 15 29 10 0 7-21 17-21s7 21 17 21c11 0 12-17 15-29 3-10 9-17 9-28 0-13-7-24-20-24-10 0-14 7-21 7Z';

export const FLAME_PATH =
  'M52 6c3 18 30 29 30 57a32 31 0 0 1-64 0c0-12 5-20 12-27 1 7 3 11 8 13C36 32 40 16 52 6Z';

export const FLAME_CORE_PATH = 'M51 50c3 9 15 14 15 26a16 15 0 0 1-32 0c0-10 12-14 17-26Z';
