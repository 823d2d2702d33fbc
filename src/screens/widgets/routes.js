export const WIDGET_ROUTES = [];
