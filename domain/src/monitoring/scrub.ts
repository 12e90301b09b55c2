/** What of a Sentry event can hold nothing that a user wrote, measured or signs in with. */
const KEPT_FIELDS = new Set([
  'event_id',
  'type',
  'level',
  'platform',
  'environment',
  'release',
  'dist',
  'sdk',
  'debug_meta',
  'timestamp',
  'start_timestamp',
  'transaction',
  'contexts',
  'exception',
  'user',
  'sdkProcessingMetadata',
]);

interface Report {
  user?: { id?: string | number };
  contexts?: { trace?: object };
  exception?: { values?: { type?: string; value?: string }[] };
}

/** Keeps an error's kind and stack, a trace's name and times, and the user's id. A message can quote anything. */
export function scrubbed<Event extends Report>(event: Event): Event {
  for (const field of Object.keys(event))
    if (!KEPT_FIELDS.has(field)) Reflect.deleteProperty(event, field);
  for (const thrown of event.exception?.values ?? []) thrown.value = thrown.type;
  return Object.assign(event, {
    user: { id: event.user?.id },
    contexts: { trace: event.contexts?.trace },
  });
}
