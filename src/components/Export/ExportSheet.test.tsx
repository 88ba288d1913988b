import {act, screen, waitFor} from '@testing-library/react-native';

import {pressControl} from '../../../test/actions';
import {createUser} from '../../../test/factories';
import {renderApp} from '../../../test/renderApp';
import {renderDataHook} from '../../../test/renderDataHook';
import {FakeResponse} from '../../../test/server/http';
import {useAuth} from '../../hooks/useAuth';
import {EXPORT_FILE_NAMES} from '../../hooks/useExport';
import {openSheet} from '../shared';
import {ExportRow} from './ExportRow';

const DOWNLOAD = 'GET /export';

async function pressExportRow(tier = 'pro') {
  const app = await renderApp({user: createUser({tier})});
  await act(async () => openSheet(<ExportRow />));
  await pressControl(/Export/);
  return app;
}

function serveFiles(server, text = '{"name": "Café"}') {
  EXPORT_FILE_NAMES.forEach(() =>
    server.interceptNext(DOWNLOAD, () => new FakeResponse(200, text)),
  );
}

async function exportFiles(text) {
  const {server, platform} = await pressExportRow();
  serveFiles(server, text);
  await pressControl('Export and share');
  await waitFor(() => expect(platform.share.shareFiles).toHaveBeenCalled());
  return platform;
}

test('a free user reaches the sheet through the Paywall', async () => {
  await pressExportRow('free');
  expect(screen.getByText('Export comes with Pro.')).toBeOnTheScreen();

  await pressControl('Continue');

  expect(await screen.findByText('Export and share')).toBeOnTheScreen();
});

test('shares the JSON file and the four CSV files', async () => {
  const {share} = await exportFiles();

  expect(share.shareFiles.mock.calls[0][0].uris).toEqual([
    'file:///cache/forkmark.json',
    'file:///cache/saved_places.csv',
    'file:///cache/visits.csv',
    'file:///cache/tags.csv',
    'file:///cache/lists.csv',
  ]);
});

test('writes the JSON file exactly as it was sent', async () => {
  const {files} = await exportFiles('{ "a": 1 }');

  expect(files.writeCacheFile).toHaveBeenCalledWith(
    'forkmark.json',
    '{ "a": 1 }',
  );
});

test.each(['name', '\uFEFFname'])(
  'writes a CSV file with one byte order mark, given %j',
  async text => {
    const {files} = await exportFiles(text);

    expect(files.writeCacheFile).toHaveBeenCalledWith('tags.csv', '\uFEFFname');
  },
);

test('shows the server’s refusal, and shares on Retry', async () => {
  const {server, platform} = await pressExportRow();
  const body = JSON.stringify({code: 'rate_limited', message: 'Too many.'});
  server.interceptNext(DOWNLOAD, () => new FakeResponse(429, body));
  await pressControl('Export and share');
  await screen.findByText('Too many.');
  serveFiles(server);

  await pressControl('Retry');

  await waitFor(() => expect(platform.share.shareFiles).toHaveBeenCalled());
});

test('explains a file that cannot be written', async () => {
  const {server, platform} = await pressExportRow();
  serveFiles(server);
  platform.files.writeCacheFile.mockRejectedValue(new Error('ENOSPC'));

  await pressControl('Export and share');

  expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
});

test('closing the sheet cancels the export', async () => {
  const {server, platform} = await pressExportRow();
  server.on(DOWNLOAD, () => 'name');
  const releaseResponse = server.delayNextResponse(DOWNLOAD);
  await pressControl('Export and share');

  await pressControl('Close');
  await act(async () => releaseResponse());

  expect(server.getRequests(DOWNLOAD)).toHaveLength(1);
  expect(platform.share.shareFiles).not.toHaveBeenCalled();
});

test('cannot start while offline', async () => {
  const {setOnline} = await pressExportRow();

  await setOnline(false);

  expect(screen.getByRole('button', {name: 'Export and share'})).toBeDisabled();
});

test('signing out deletes the exported files', async () => {
  const {result, platform} = await renderDataHook(useAuth);

  await act(() => result.current.signOut());

  expect(platform.files.clearCacheFiles).toHaveBeenCalled();
});
