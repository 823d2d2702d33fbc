export const WIDGET_COLLECTIONS = {};
