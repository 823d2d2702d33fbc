export const PUSH_OPTIONS = { presentation: 'card' };

/** A pushed screen that pages by swiping. From iOS 26, a swipe anywhere would otherwise close it. */
export const PAGED_OPTIONS = { ...PUSH_OPTIONS, fullScreenGestureEnabled: false };

export const SHEET_OPTIONS = { presentation: 'modal' };

/** A screen that covers everything and closes only through its own buttons. */
export const FULL_SCREEN_OPTIONS = { animation: 'fade', gestureEnabled: false };
