import {Platform} from 'react-native';
import {i18n} from '../../i18n';
import type {Store} from '../../types/api';

export function getDeviceStore(): Store {
  return Platform.OS === 'android' ? 'play_store' : 'app_store';
}

export function getStoreName(store: Store = getDeviceStore()): string {
  return i18n.t(`pro.stores.${store}`);
}
