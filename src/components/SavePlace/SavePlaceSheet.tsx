import {Controller, FormProvider, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Place} from '../../types/models';
import {NOTE_LIMIT} from '../../utils/textSchemas';
import {ListSelection} from '../Lists/ListSelection';
import {SaveLimitCaption} from '../Pro/SaveLimitCaption';
import {
  CategoryTile,
  FormTextField,
  joinDetails,
  openSheet,
  SegmentedControl,
  Sheet,
  SubmitButton,
} from '../shared';
import {TagSelection} from '../Tags/TagSelection';
import {VisitFields} from '../Visits/VisitFields';
import {useSaveForm, type SaveDefaults} from './useSaveForm';

/** Opens the Save sheet for `place`, or its existing record if it is already saved. */
export function openSaveSheet(place: Place, defaults: SaveDefaults = {}): void {
  openSheet(<SavePlaceSheet place={place} defaults={defaults} />);
}

interface SavePlaceSheetProps {
  place: Place;
  defaults: SaveDefaults;
}

function SavePlaceSheet({place, defaults}: SavePlaceSheetProps) {
  const {t} = useTranslation();
  const {form, savedPlace, submitForm} = useSaveForm(place, defaults);
  const {control, formState} = form;
  const status = useWatch({control, name: 'status'});
  const {note, sourceNote, rating} = formState.dirtyFields;

  return (
    <FormProvider {...form}>
      <Sheet
        title={place.name}
        subtitle={joinDetails(t(`categories.${place.category}`), place.city)}
        leading={<CategoryTile category={place.category} size={42} />}
        isDirty={Boolean(note || sourceNote || rating)}
        footer={
          <>
            <SubmitButton
              label={savedPlace ? t('savePlace.saveChanges') : t('common.save')}
              formState={formState}
              onPress={submitForm}
            />
            {!savedPlace && <SaveLimitCaption />}
          </>
        }>
        <Controller
          control={control}
          name="status"
          render={({field}) => (
            <SegmentedControl
              options={[
                {
                  value: 'wishlist',
                  label: t('tabs.wishlist'),
                  icon: 'bookmark',
                },
                {
                  value: 'visited',
                  label: t('tabs.visited'),
                  icon: 'check-circle',
                },
              ]}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {!savedPlace && status === 'visited' && <VisitFields />}
        <FormTextField
          control={control}
          name="sourceNote"
          label={t('savePlace.source')}
          placeholder={t('savePlace.sourcePlaceholder')}
          icon="account-voice"
        />
        <ListSelection place={place} />
        <TagSelection />
        <FormTextField
          control={control}
          name="note"
          label={t('savePlace.note')}
          placeholder={t('savePlace.notePlaceholder')}
          characterLimit={NOTE_LIMIT}
          multiline
        />
      </Sheet>
    </FormProvider>
  );
}
