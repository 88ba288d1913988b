import {z} from 'zod';
import {zSavedPlaceStatus} from '../../types/api/zod.gen';
import {noteSchema, visitFormSchema} from '../Visits/visitForm';

export const saveFormSchema = visitFormSchema.extend({
  status: zSavedPlaceStatus,
  sourceNote: noteSchema,
});

export type SaveFormValues = z.infer<typeof saveFormSchema>;
