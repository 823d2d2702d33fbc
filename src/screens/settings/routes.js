export const SETTINGS_ROUTES = [];
export const LANGUAGE_ROUTES = [];
