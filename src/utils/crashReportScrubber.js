const REDACTED = '[redacted]';

const SENSITIVE_PATTERNS = [
  /Bearer\s+\S+/gi,
  /eyJ[\w-]+\.[\w-]+\.[\w-]*/g, // JSON Web Tokens
  /\?[\w%]+=\S*/g, // query strings, which hold coordinates and sign-in codes
  /[^\s"'<>@]{1,64}@[\w-]+(\.[\w-]+)+/g, // e-mail addresses
  /\b[A-Z]{2}-[A-Z0-9]{3}-[A-Z0-9]{6,9}(-[A-Z0-9])?\b/g, // charge token numbers
  /[\w+/=-]{32,}/g, // IDs, sign-in codes and wallet payloads
  /\b[\dA-F]{14,}\b/g, // charge token UIDs
  /\b\d(?:[ -]?\d){12,18}\b/g, // card numbers
  /-?\b\d{1,3}\.\d{3,}/g, // coordinates
];

const scrubText = text =>
  text &&
  SENSITIVE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, REDACTED),
    text,
  );

/** Sentry's `beforeSend`. It copies known-safe fields, so a field that the SDK adds later is dropped. */
export function scrubCrashReport(event) {
  return {
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    tags: { os: event.tags?.os },
    message: scrubText(event.message),
    exception: event.exception && {
      values: event.exception.values.map(
        ({ type, value, stacktrace, mechanism }) => ({
          type,
          value: scrubText(value),
          stacktrace,
          mechanism: mechanism && {
            type: mechanism.type,
            handled: mechanism.handled,
          },
        }),
      ),
    },
  };
}
