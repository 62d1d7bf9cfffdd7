const DEFAULT_API_PORT = "8000";

/** The dev API runs on the machine that serves the bundle. */
export function getDevApiBaseUrl(bundleHost: string): string {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT;
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${bundleHost}:${port}`;
}
