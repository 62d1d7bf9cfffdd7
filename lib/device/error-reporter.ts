export interface ErrorReporter {
  /** Reports a defect that the app caught and survived. */
  report(error: unknown): void;
}
