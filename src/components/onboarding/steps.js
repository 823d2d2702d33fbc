/** The route names of the steps that follow the welcome screen, in order. */
export const STEP_ROUTE_NAMES = [
  'AgeStep',
  'MouthStep',
  'TimesStep',
  'FlossStep',
  'CareStep',
  'PlanReview',
];
