export function createFakeCrashReporter() {
  return { recordRoute() {}, reportError: (error) => console.error(error) };
}
