import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native'

const TRAILING_LOCATION_PATTERN = /:\d+:\d+\)?\s*$/m

/**
 * A stack trace starts with the message, and Sentry parses a message line such as "at work" as a
 * frame. Such a frame has no column unless its line ends like a source location; then none is kept.
 */
function listCodeFrames({ value = '', stacktrace }: Exception): StackFrame[] {
  const frames = stacktrace?.frames ?? []
  return TRAILING_LOCATION_PATTERN.test(value) ? [] : frames.filter(frame => frame.colno !== undefined)
}

function sanitizeException(exception: Exception): Exception {
  const { type, mechanism } = exception
  return {
    type,
    // No pattern can recognize a note, so the whole message is replaced.
    value: '[redacted]',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: listCodeFrames(exception) },
  }
}

/** Rebuilds `event` from an allow-list, so that a field that a later SDK version adds is not sent. */
export function sanitizeEvent(event: ErrorEvent): ErrorEvent {
  const { device, os } = event.contexts ?? {}
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { device: { model: device?.model }, os: { name: os?.name, version: os?.version } },
    exception: { values: event.exception?.values?.map(sanitizeException) },
  }
}
