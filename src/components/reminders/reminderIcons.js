import { GOAL_ICONS } from '../common/Icon';

export const REMINDER_ICONS = {
  ...GOAL_ICONS,
  brush_replace: 'toothbrush',
  dentist: 'medkit',
};
