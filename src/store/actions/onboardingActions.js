export function createOnboardingActions() {
  return {};
}
