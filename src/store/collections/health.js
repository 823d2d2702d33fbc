export const HEALTH_COLLECTIONS = {};
