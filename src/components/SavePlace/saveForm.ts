import {z} from 'zod';
import {zSavedPlaceStatus} from '../../types/api/zod.gen';
import {noteSchema} from '../../utils/textSchemas';
import {listChoicesSchema} from '../Lists/ListSelection';
import {visitFormSchema} from '../Visits/visitForm';

export const saveFormSchema = visitFormSchema.extend({
  status: zSavedPlaceStatus,
  sourceNote: noteSchema,
  listChoices: listChoicesSchema,
  tagIds: z.array(z.string()),
});

export type SaveFormValues = z.infer<typeof saveFormSchema>;
