import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../hooks/useAuth';
import {useSaveLimit} from '../../hooks/useProAccess';
import {useSavedPlace} from '../../hooks/useSavedPlaces';
import {useEditSavedPlace, useSavePlace} from '../../hooks/useSavedPlaceWrites';
import {useTagWrites} from '../../hooks/useTags';
import type {Place, SavedPlaceStatus} from '../../types/models';
import {getToday} from '../../utils/calendarDate';
import {getTierScale} from '../../utils/ratings';
import {useApplyListChoices} from '../Lists/ListSelection';
import {showToast, useSheetDraft, useSheetSubmit} from '../shared';
import {toVisitInput} from '../Visits/visitForm';
import {
  PINNED_SAVE_FIELDS,
  saveFormSchema,
  type SaveFormValues,
} from './saveForm';

export interface SaveDefaults {
  status?: SavedPlaceStatus;
}

/** The Save sheet's form. It edits the existing record if `place` is already saved. */
export function useSaveForm(place: Place, defaults: SaveDefaults) {
  const {t} = useTranslation();
  const scale = getTierScale(useCurrentUser().tier);
  const {requireCapacity} = useSaveLimit();
  const savePlace = useSavePlace();
  const editSavedPlace = useEditSavedPlace();
  const {assignTags} = useTagWrites();
  const applyListChoices = useApplyListChoices(place);
  // Fixed when the sheet opens, so that only the user's own edits count as changes.
  const [savedPlace] = useState(useSavedPlace(place.id));

  const form = useForm<SaveFormValues>({
    resolver: zodResolver(saveFormSchema),
    defaultValues: {
      status: savedPlace?.status ?? defaults.status ?? 'wishlist',
      sourceNote: savedPlace?.source_note ?? '',
      note: savedPlace?.note ?? '',
      baseSourceNote: savedPlace?.source_note ?? null,
      baseNote: savedPlace?.note ?? null,
      listChoices: {},
      tagIds: savedPlace?.tag_ids ?? [],
      visitedOn: getToday(),
      rating: null,
      ratingScale: scale,
    },
  });
  useSheetDraft(form, `savedPlace/${place.id}`, PINNED_SAVE_FIELDS);

  const submitValues = useSheetSubmit(form, async values => {
    const fields = {
      status: values.status,
      note: values.note || null,
      source_note: values.sourceNote || null,
    };
    if (savedPlace) {
      const baseTexts = {
        note: values.baseNote,
        source_note: values.baseSourceNote,
      };
      await editSavedPlace({...savedPlace, ...baseTexts}, fields);
      await assignTags(place, values.tagIds, savedPlace.tag_ids);
      await applyListChoices(values.listChoices);
      return;
    }
    const visit =
      values.status === 'visited'
        ? toVisitInput({...values, note: ''})
        : undefined;
    await savePlace({place, ...fields, visit});
    await assignTags(place, values.tagIds);
    showToast({
      message: t(`savePlace.savedTo.${values.status}`),
      entityId: place.id,
    });
    await applyListChoices(values.listChoices);
  });

  const submitForm = () =>
    savedPlace ? submitValues() : requireCapacity(submitValues);

  return {form, savedPlace, submitForm};
}
