import type { Breadcrumb, ErrorEvent } from "@sentry/react-native";

const REDACTED = "[redacted]";

// Anything that names a therapy screen, component, route or error code.
const THERAPY_PATTERN = /therap|booking|\bslots?(\b|_)|\/schedule\b/i;
const SENSITIVE_PATTERNS = [
  /[a-z][a-z\d+.-]*:\/\/\S+/gi, // URLs: signed media, loopback paths, join links
  /\/media\/\S+/g,
  /[^\s@"'<>]+(@|%40)[^\s@"'<>]+/g, // e-mail addresses
  /Bearer\s+\S+/gi,
  /[\w-]{32,}(\.[\w-]+)*/g, // tokens, keys and ids
];

// Console, touch and input breadcrumbs quote what the user wrote or read.
const ALLOWED_CATEGORIES = ["fetch", "http", "xhr"];

export function scrubText(text: string): string {
  if (THERAPY_PATTERN.test(text)) return REDACTED;
  return SENSITIVE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, REDACTED),
    text,
  );
}

/** Keeps only a request's method, status and first path segment. */
export function scrubBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  const { category, data, level, timestamp, type } = breadcrumb;
  if (!category || !ALLOWED_CATEGORIES.includes(category)) return null;

  const url = String(data?.url ?? "");
  // A redacted entry would still show that a therapy route was called.
  if (THERAPY_PATTERN.test(url)) return null;
  const resource = /^(?:\w+:\/\/[^/]+)?(\/[a-z-]+)(?:[/?]|$)/.exec(url)?.[1];
  return {
    category,
    level,
    timestamp,
    type,
    data: {
      method: data?.method,
      status_code: data?.status_code,
      url: resource,
    },
  };
}

/** Builds the event from an allowlist, so a field that the SDK adds later stays out. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { app, device, os } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    message: event.message && scrubText(event.message),
    contexts: {
      app: { app_version: app?.app_version, app_build: app?.app_build },
      device: { family: device?.family, model: device?.model },
      os: { name: os?.name, version: os?.version },
    },
    breadcrumbs: event.breadcrumbs?.flatMap(
      (breadcrumb) => scrubBreadcrumb(breadcrumb) ?? [],
    ),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        type: exception.type && scrubText(exception.type),
        value: exception.value && scrubText(exception.value),
        mechanism: exception.mechanism && {
          type: exception.mechanism.type,
          handled: exception.mechanism.handled,
        },
        stacktrace: exception.stacktrace && {
          frames: exception.stacktrace.frames
            ?.filter(
              (frame) =>
                !THERAPY_PATTERN.test(`${frame.function} ${frame.filename}`),
            )
            .map(({ vars, ...frame }) => frame),
        },
      })),
    },
  };
}
