export const PUSH_OPTIONS = { presentation: 'card' };

export const SHEET_OPTIONS = { presentation: 'modal' };

/** A screen that covers everything and closes only through its own buttons. */
export const FULL_SCREEN_OPTIONS = { animation: 'fade', gestureEnabled: false };
