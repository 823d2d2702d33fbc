export const APP_ICON_ROUTES = [];
