import {z} from 'zod';
import type {VisitInput} from '../../hooks/useSavedPlaceWrites';
import {i18n} from '../../i18n';
import {zRatingScale, zVisitCreate} from '../../types/api/zod.gen';
import {isFutureDate} from '../../utils/calendarDate';
import {noteSchema} from '../../utils/textSchemas';

export const visitFormSchema = z.object({
  visitedOn: zVisitCreate.shape.visited_on.refine(
    date => !isFutureDate(date),
    i18n.t('visits.futureDate'),
  ),
  rating: zVisitCreate.shape.rating.unwrap(),
  // Fixed when the form opens: an upgrade must not turn 4 stars into 4 out of 10.
  ratingScale: zRatingScale,
  note: noteSchema,
  // The stored note when editing began. The server keeps a different one as a conflict.
  baseNote: z.string().nullable(),
});

export type VisitFormValues = z.infer<typeof visitFormSchema>;

/** A draft keeps these: today's date, the tier's scale and the stored note can all change. */
export const PINNED_VISIT_FIELDS = [
  'visitedOn',
  'rating',
  'ratingScale',
  'baseNote',
];

export function toVisitInput({
  visitedOn,
  rating,
  ratingScale,
  note,
}: VisitFormValues): VisitInput {
  return {
    visited_on: visitedOn,
    rating,
    rating_scale: rating === null ? null : ratingScale,
    note: note || null,
  };
}
