import type {PushData} from '../push';

/** Keeps the string values of a payload, which excludes Apple's `aps` dictionary. */
export function toPushData(payload: Record<string, unknown> = {}): PushData {
  return Object.fromEntries(
    Object.entries(payload).filter(
      (entry): entry is [string, string] => typeof entry[1] === 'string',
    ),
  );
}
