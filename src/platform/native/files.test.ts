import {pick} from '@react-native-documents/picker';
import FileSystem from 'react-native-fs';

import {nativeFiles} from './files';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('writes UTF-8 text inside the cache directory', async () => {
  await nativeFiles.writeCacheFile('places.csv', 'Café,東京');

  expect(FileSystem.writeFile).toHaveBeenCalledWith(
    '/cache/outgoing/places.csv',
    'Café,東京',
    'utf8',
  );
});

test('returns an encoded file URI', async () => {
  const uri = await nativeFiles.writeCacheFile('my places.csv', '');

  expect(uri).toBe('file:///cache/outgoing/my%20places.csv');
});

test('clears only the files that it wrote', async () => {
  FileSystem.exists.mockResolvedValue(true);

  await nativeFiles.clearCacheFiles();

  expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/outgoing');
});

test('clears nothing before the first write', async () => {
  FileSystem.exists.mockResolvedValue(false);

  await nativeFiles.clearCacheFiles();

  expect(FileSystem.unlink).not.toHaveBeenCalled();
});

test('uploads a document of unknown type as binary data', async () => {
  pick.mockResolvedValue([{uri: 'content://1', name: 'a.geojson', type: null}]);
  const form = {append: jest.fn()};

  (await nativeFiles.pickDocument()).appendToForm(form, 'file');

  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'content://1',
    name: 'a.geojson',
    type: 'application/octet-stream',
  });
});

test('resolves to null when the picker is cancelled', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await nativeFiles.pickDocument()).toBeNull();
});

test('rejects when the picker fails', async () => {
  pick.mockRejectedValue(new Error('No provider'));

  await expect(nativeFiles.pickDocument()).rejects.toThrow('No provider');
});
