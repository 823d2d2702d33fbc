export const ACHIEVEMENT_ROUTES = [];
