export interface AccountServices {
  crashReporter: { reportError(error: unknown): void };
}
