import {useContext, useEffect} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useSyncEngine} from '../../hooks/useAuth';
import {i18n} from '../../i18n';
import type {Draft} from '../../sync/drafts';
import {sheetCloseEmitter, SheetIdContext} from './sheetStore';
import {showToast} from './Toast';

const NO_FIELDS: readonly string[] = [];

/** Returns null if no field differs from its default. */
function createDraft(
  values: FieldValues,
  defaultValues: FieldValues,
  pinnedFields: readonly string[],
): Draft | null {
  const changedFields = Object.keys(values).filter(
    name =>
      JSON.stringify(values[name]) !== JSON.stringify(defaultValues[name]),
  );
  if (changedFields.length === 0) {
    return null;
  }
  return Object.fromEntries(
    [...changedFields, ...pinnedFields].map(name => [name, values[name]]),
  );
}

/**
 * Stores `form`'s changed fields until the user submits or discards the sheet. If the
 * sheet ends in any other way, the next one with the same `draftKey` restores them.
 *
 * `pinnedFields`, a constant array, names the fields to store even when unchanged,
 * because their defaults may differ by then.
 */
export function useSheetDraft<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  draftKey: string,
  pinnedFields = NO_FIELDS,
): void {
  const {drafts} = useSyncEngine();
  const sheetId = useContext(SheetIdContext);
  const {getValues, reset, subscribe} = form;
  const {defaultValues} = form.formState;

  useEffect(() => {
    const draft = drafts.getDraft(draftKey);
    if (draft) {
      reset({...getValues(), ...draft}, {keepDefaultValues: true});
      showToast({message: i18n.t('common.draftRestored')});
    }
  }, [drafts, draftKey, getValues, reset]);

  useEffect(() => {
    const unsubscribeForm = subscribe({
      formState: {values: true},
      callback: ({values}) => {
        const draft = createDraft(values, defaultValues ?? {}, pinnedFields);
        if (draft) {
          drafts.setDraft(draftKey, draft);
        } else {
          drafts.removeDraft(draftKey);
        }
      },
    });
    const unsubscribeClose = sheetCloseEmitter.subscribe(closedSheetId => {
      if (closedSheetId === sheetId) {
        // The form emits again when its submission ends.
        unsubscribeForm();
        drafts.removeDraft(draftKey);
      }
    });
    return () => {
      unsubscribeForm();
      unsubscribeClose();
    };
  }, [defaultValues, drafts, draftKey, pinnedFields, sheetId, subscribe]);
}
