import {zodResolver} from '@hookform/resolvers/zod';
import {Controller, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCreatePlace, useEditPlace} from '../../hooks/useCustomPlaces';
import type {Position} from '../../platform';
import type {Place} from '../../types/models';
import {getPlacePosition} from '../../utils/mapPins';
import {openSaveSheet} from '../SavePlace/SavePlaceSheet';
import {
  FormTextField,
  openSheet,
  Sheet,
  showToast,
  SubmitButton,
  useSheetDraft,
  useSheetSubmit,
} from '../shared';
import {CategoryInput} from './CategoryInput';
import {customPlaceSchema, type CustomPlaceValues} from './customPlaceForm';
import {PositionInput} from './PositionInput';

/** A draft keeps its own name, as the prefilled one follows the search text. */
const PINNED_FIELDS = ['name'];

interface CustomPlaceSheetProps {
  /** The place to edit. Without it, the sheet adds one. */
  place?: Place;
  /** Prefills a new place's name. */
  name?: string;
  /** Where "Choose on map" starts. */
  mapCenter?: Position | null;
}

/** Adds a place that the dataset lacks, then opens the Save sheet for it. */
export function openAddPlaceSheet(
  defaults: Omit<CustomPlaceSheetProps, 'place'>,
): void {
  openSheet(<CustomPlaceSheet {...defaults} />);
}

export function openEditPlaceSheet(place: Place): void {
  openSheet(<CustomPlaceSheet place={place} />);
}

function CustomPlaceSheet({place, name, mapCenter}: CustomPlaceSheetProps) {
  const {t} = useTranslation();
  const createPlace = useCreatePlace();
  const editPlace = useEditPlace();
  const form = useForm<CustomPlaceValues>({
    resolver: zodResolver(customPlaceSchema),
    defaultValues: {
      name: place?.name ?? name ?? '',
      category: place?.category ?? 'restaurant',
      address: place?.address ?? '',
      position: place ? getPlacePosition(place) : null,
    },
  });
  useSheetDraft(form, `customPlace/${place?.id ?? 'new'}`, PINNED_FIELDS);
  const {control, formState} = form;
  const category = useWatch({control, name: 'category'});

  const submitForm = useSheetSubmit(form, async ({position, ...values}) => {
    const fields = {...values, ...(position ?? {lat: null, lng: null})};
    if (place) {
      await editPlace(place, fields);
      showToast({message: t('customPlace.updated')});
    } else {
      openSaveSheet(await createPlace(fields));
    }
  });

  return (
    <Sheet
      title={place ? t('customPlace.editTitle') : t('customPlace.addTitle')}
      subtitle={place ? undefined : t('customPlace.addSubtitle')}
      isDirty={formState.isDirty}
      footer={
        <SubmitButton
          label={place ? t('savePlace.saveChanges') : t('customPlace.add')}
          formState={formState}
          onPress={submitForm}
        />
      }>
      <FormTextField
        control={control}
        name="name"
        label={t('customPlace.name')}
        placeholder={t('customPlace.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="category"
        render={({field}) => (
          <CategoryInput value={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('customPlace.address')}
        placeholder={t('customPlace.addressPlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="position"
        render={({field}) => (
          <PositionInput
            value={field.value}
            onChange={field.onChange}
            category={category}
            mapCenter={mapCenter}
          />
        )}
      />
    </Sheet>
  );
}
