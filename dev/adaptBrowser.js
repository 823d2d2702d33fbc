/** Keeps vertical touch scrolling over gesture handlers, which set `touch-action: none` inline. */
export function allowTouchScrolling() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('[style*="touch-action: none"] { touch-action: pan-y !important; }');
  document.adoptedStyleSheets.push(styleSheet);
}

/**
 * In a browser, React Navigation exchanges links with the address bar instead of `device`. This
 * keeps the address constant, so that a reload is a relaunch. Returns a function that delivers a
 * `glint://` URL.
 */
export function detachAddressBar() {
  const { history, location } = window;
  const previewAddress = location.href;
  const setAddress = history.replaceState.bind(history, null, '');
  history.pushState = () => {};
  history.replaceState = () => {};
  history.go = () => {};

  return function emitUrl(url) {
    setAddress(url.replace('glint://', '/'));
    window.dispatchEvent(new PopStateEvent('popstate'));
    setAddress(previewAddress);
  };
}
