export function ShareOverlay() {
  return null;
}
