export function useCelebrationLauncher() {}
