import {z} from 'zod';
import type {VisitInput} from '../../hooks/useSavedPlaceWrites';
import {i18n} from '../../i18n';
import {zVisitCreate} from '../../types/api/zod.gen';
import type {RatingScale} from '../../types/models';
import {isFutureDate} from '../../utils/calendarDate';

export const NOTE_LIMIT =
  zVisitCreate.shape.note.unwrap().unwrap().maxLength ?? Infinity;

export const noteSchema = z
  .string()
  .trim()
  .max(NOTE_LIMIT, i18n.t('common.tooLong', {limit: NOTE_LIMIT}));

export const visitFormSchema = z.object({
  visitedOn: zVisitCreate.shape.visited_on.refine(
    date => !isFutureDate(date),
    i18n.t('visits.futureDate'),
  ),
  rating: zVisitCreate.shape.rating.unwrap(),
  note: noteSchema,
});

export type VisitFormValues = z.infer<typeof visitFormSchema>;

export function toVisitInput(
  {visitedOn, rating, note}: VisitFormValues,
  scale: RatingScale,
): VisitInput {
  return {
    visited_on: visitedOn,
    rating,
    rating_scale: rating === null ? null : scale,
    note: note || null,
  };
}
