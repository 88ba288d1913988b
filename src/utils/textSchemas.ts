import {z} from 'zod';

import {i18n} from '../i18n';
import {zVisitCreate} from '../types/api/zod.gen';

export const NOTE_LIMIT =
  zVisitCreate.shape.note.unwrap().unwrap().maxLength ?? Infinity;

/** A form's text field: trimmed, and at most `limit` characters long. */
export function createTextSchema(limit: number) {
  return (
    z
      .string()
      .trim()
      .max(limit, i18n.t('common.tooLong', {limit}))
      // The server refuses a NUL character, but only after the sheet has closed.
      .refine(text => !text.includes('\0'), i18n.t('common.invalidCharacter'))
  );
}

export const noteSchema = createTextSchema(NOTE_LIMIT);
