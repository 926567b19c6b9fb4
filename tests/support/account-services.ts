export function createTestAccountServices() {
  return { crashReporter: { reportError: console.error } };
}
