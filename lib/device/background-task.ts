/** One periodic task, which the system may run while the app is closed. */
export interface BackgroundTask {
  /** Call it while the bundle loads: a background launch renders nothing. */
  define(handler: () => Promise<void>): void;
  register(): Promise<void>;
  unregister(): Promise<void>;
}
