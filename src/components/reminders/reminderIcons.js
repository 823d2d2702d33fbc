import { TIME_OF_DAY_ICONS } from '../common/Icon';

export const REMINDER_ICONS = {
  ...TIME_OF_DAY_ICONS,
  brush_replace: 'toothbrush',
  dentist: 'medkit',
};
