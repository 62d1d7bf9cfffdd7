import { init } from "@sentry/react-native";

import { scrubBreadcrumb, scrubEvent } from "./scrub";

export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) return;
  init({
    dsn,
    sendDefaultPii: false,
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: scrubEvent,
    // The native SDK records URLs and screen names without calling the two hooks above.
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableCaptureFailedRequests: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
  });
}
