export function startReminderSync() {
  return () => {};
}
