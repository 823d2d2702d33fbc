export function getHealthChangesOnSave() {
  return {};
}

export function getHealthChangesOnDelete() {
  return {};
}
