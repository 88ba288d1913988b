import {z} from 'zod';
import {zSavedPlaceStatus} from '../../types/api/zod.gen';
import {listChoicesSchema} from '../Lists/ListSelection';
import {noteSchema, visitFormSchema} from '../Visits/visitForm';

export const saveFormSchema = visitFormSchema.extend({
  status: zSavedPlaceStatus,
  sourceNote: noteSchema,
  listChoices: listChoicesSchema,
  tagIds: z.array(z.string()),
});

export type SaveFormValues = z.infer<typeof saveFormSchema>;
