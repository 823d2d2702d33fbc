import { MINUTE_MS } from '../domain/days';

/** Updates `nowMs` at each full minute, and all device-derived state on return to the foreground. */
export function startClockSync({ store, services }) {
  let tickTimeout;

  function scheduleTick() {
    clearTimeout(tickTimeout);
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
    tickTimeout = setTimeout(() => {
      store.setState({ nowMs: Date.now() });
      scheduleTick();
    }, delayMs);
  }

  scheduleTick();
  const removeListener = services.device.addForegroundListener(() => {
    store.setState((state) => ({
      nowMs: Date.now(),
      foregroundCount: state.foregroundCount + 1,
      deviceSettings: services.device.getSettings(),
    }));
    scheduleTick();
  });

  return () => {
    clearTimeout(tickTimeout);
    removeListener();
  };
}
