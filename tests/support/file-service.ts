export function createTestFileService() {
  return {};
}
