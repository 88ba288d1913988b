import {clearUserPosition} from '../hooks/userPositionStore';
import type {AppPlatform} from '../platform';

/** Deletes the last position, and the exported files, which hold private notes. */
export function clearDeviceData({files}: AppPlatform): Promise<void> {
  clearUserPosition();
  return files.clearCacheFiles();
}
