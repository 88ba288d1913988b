import type {Files, PickedDocument, Share} from '../../../src/platform';

const fileNamesByUri = new Map<string, string>();

function pickDocument(): Promise<PickedDocument | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.item(0);
      resolve(
        file
          ? {
              name: file.name,
              sizeBytes: file.size,
              appendToForm: (form, fieldName) => form.append(fieldName, file),
            }
          : null,
      );
    };
    input.click();
  });
}

export const browserFiles: Files = {
  async writeCacheFile(fileName, text) {
    const uri = URL.createObjectURL(new Blob([text]));
    fileNamesByUri.set(uri, fileName);
    return uri;
  },
  async clearCacheFiles() {
    fileNamesByUri.forEach((_fileName, uri) => URL.revokeObjectURL(uri));
    fileNamesByUri.clear();
  },
  pickDocument,
};

/** Shows a shared link in a browser prompt, and downloads shared files. */
export const browserShare: Share = {
  async shareLink({title, url}) {
    // eslint-disable-next-line no-alert -- the prompt stands in for the share sheet
    window.prompt(title, url);
  },
  async shareFiles({uris}) {
    for (const uri of uris) {
      const anchor = document.createElement('a');
      anchor.href = uri;
      anchor.download = fileNamesByUri.get(uri) ?? '';
      anchor.click();
    }
  },
};
