import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDeleteVisit} from '../../hooks/useSavedPlaceWrites';
import type {Place, Visit} from '../../types/models';
import {NOTE_LIMIT} from '../../utils/textSchemas';
import {
  askConfirmation,
  Button,
  CategoryTile,
  FormTextField,
  openSheet,
  Sheet,
  showSaveFailure,
  SubmitButton,
  useCloseSheet,
} from '../shared';
import {useVisitForm} from './useVisitForm';
import {VisitFields} from './VisitFields';

/** Opens the sheet that logs a visit to a saved `place`, or edits `visit` if given. */
export function openVisitSheet(place: Place, visit?: Visit): void {
  openSheet(<VisitSheet place={place} visit={visit} />);
}

function VisitSheet({place, visit}: {place: Place; visit?: Visit}) {
  const {t} = useTranslation();
  const {form, submitForm} = useVisitForm(place, visit);

  return (
    <FormProvider {...form}>
      <Sheet
        title={visit ? t('visits.edit') : t('visits.log')}
        subtitle={place.name}
        leading={<CategoryTile category={place.category} size={42} />}
        isDirty={form.formState.isDirty}
        footer={
          <SubmitButton
            label={t('visits.save')}
            formState={form.formState}
            onPress={submitForm}
          />
        }>
        <VisitFields />
        <FormTextField
          control={form.control}
          name="note"
          label={t('visits.note')}
          placeholder={t('visits.notePlaceholder')}
          characterLimit={NOTE_LIMIT}
          multiline
        />
        {visit && <DeleteVisitButton place={place} visit={visit} />}
      </Sheet>
    </FormProvider>
  );
}

function DeleteVisitButton({place, visit}: {place: Place; visit: Visit}) {
  const {t} = useTranslation();
  const deleteVisit = useDeleteVisit();
  const closeSheet = useCloseSheet();

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('visits.deleteTitle'),
      message: t('visits.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteVisit(place, visit).then(closeSheet, showSaveFailure);
    }
  }

  return (
    <Button
      label={t('visits.delete')}
      icon="trash-can-outline"
      variant="destructiveText"
      size="small"
      onPress={confirmDeletion}
    />
  );
}
