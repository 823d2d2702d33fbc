export function createImageSharing() {
  return {};
}
