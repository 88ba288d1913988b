import {i18n} from '../../i18n';
import {showToast} from '../shared';

/** A `catch` handler for a write to the device's storage. */
export function showStorageError(): void {
  showToast({message: i18n.t('sync.errors.storage')});
}
