import {z} from 'zod';
import {zSavedPlaceStatus} from '../../types/api/zod.gen';
import {noteSchema} from '../../utils/textSchemas';
import {listChoicesSchema} from '../Lists/ListSelection';
import {PINNED_VISIT_FIELDS, visitFormSchema} from '../Visits/visitForm';

export const saveFormSchema = visitFormSchema.extend({
  status: zSavedPlaceStatus,
  sourceNote: noteSchema,
  baseSourceNote: z.string().nullable(),
  listChoices: listChoicesSchema,
  tagIds: z.array(z.string()),
});

export type SaveFormValues = z.infer<typeof saveFormSchema>;

export const PINNED_SAVE_FIELDS = [...PINNED_VISIT_FIELDS, 'baseSourceNote'];
