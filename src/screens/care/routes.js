export const CARE_ROUTES = [];
