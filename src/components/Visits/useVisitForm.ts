import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../hooks/useAuth';
import {useEditVisit, useLogVisit} from '../../hooks/useSavedPlaceWrites';
import type {Place, RatingScale, Visit} from '../../types/models';
import {getToday} from '../../utils/calendarDate';
import {convertRating, getTierScale} from '../../utils/ratings';
import {showToast, useSheetDraft, useSheetSubmit} from '../shared';
import {
  PINNED_VISIT_FIELDS,
  toVisitInput,
  visitFormSchema,
  type VisitFormValues,
} from './visitForm';

function getInitialValues(
  visit: Visit | undefined,
  scale: RatingScale,
): VisitFormValues {
  return {
    visitedOn: visit?.visited_on ?? getToday(),
    rating:
      visit?.rating && visit.rating_scale
        ? convertRating(visit.rating, visit.rating_scale, scale)
        : null,
    ratingScale: scale,
    note: visit?.note ?? '',
    baseNote: visit?.note ?? null,
  };
}

/** The form that edits `visit`, or logs a new visit to `place` without one. */
export function useVisitForm(place: Place, visit: Visit | undefined) {
  const {t} = useTranslation();
  const scale = getTierScale(useCurrentUser().tier);
  const logVisit = useLogVisit();
  const editVisit = useEditVisit();
  const form = useForm<VisitFormValues>({
    resolver: zodResolver(visitFormSchema),
    defaultValues: getInitialValues(visit, scale),
  });
  useSheetDraft(
    form,
    `visit/${place.id}/${visit?.id ?? 'new'}`,
    PINNED_VISIT_FIELDS,
  );
  const {dirtyFields} = form.formState;

  const submitForm = useSheetSubmit(form, async values => {
    const input = toVisitInput(values);
    if (visit) {
      // The form holds a converted rating: sending it back would replace a 9 with 5 stars.
      await editVisit(
        place,
        {...visit, note: values.baseNote},
        dirtyFields.rating
          ? input
          : {visited_on: input.visited_on, note: input.note},
      );
    } else {
      await logVisit(place, input);
      showToast({message: t('visits.logged'), entityId: place.id});
    }
  });

  return {form, submitForm};
}
