import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import FileSystem from 'react-native-fs';

import type {Files, PickedDocument} from '../files';

// Android shares files from the cache directory only.
const OUTPUT_DIRECTORY = `${FileSystem.CachesDirectoryPath}/outgoing`;

async function pickDocument(): Promise<PickedDocument | null> {
  try {
    // No type filter: document providers disagree on the MIME types of CSV and GeoJSON.
    const [{uri, name, size, type}] = await pick({mode: 'import'});
    const formPart = {
      uri,
      name: name ?? 'document',
      type: type ?? 'application/octet-stream',
    };
    return {
      name: formPart.name,
      sizeBytes: size,
      // React Native's FormData takes this descriptor in place of a Blob, and streams the file.
      appendToForm: (form, fieldName) =>
        form.append(fieldName, formPart as unknown as Blob),
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const nativeFiles: Files = {
  async writeCacheFile(fileName, text) {
    const path = `${OUTPUT_DIRECTORY}/${fileName}`;
    await FileSystem.mkdir(OUTPUT_DIRECTORY);
    await FileSystem.writeFile(path, text, 'utf8');
    return `file://${encodeURI(path)}`;
  },
  async clearCacheFiles() {
    if (await FileSystem.exists(OUTPUT_DIRECTORY)) {
      await FileSystem.unlink(OUTPUT_DIRECTORY);
    }
  },
  pickDocument,
};
