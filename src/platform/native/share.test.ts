import ShareSheet from 'react-native-share';

import {nativeShare} from './share';

jest.mock('react-native-share', () => ({open: jest.fn()}));

test('shares a link without failing on cancel', async () => {
  await nativeShare.shareLink({url: 'https://forkmark.test', title: 'Ramen'});

  expect(ShareSheet.open.mock.lastCall[0]).toStrictEqual({
    url: 'https://forkmark.test',
    title: 'Ramen',
    subject: 'Ramen',
    failOnCancel: false,
  });
});

test('shares several files in one sheet', async () => {
  const uris = ['file:///cache/a.csv', 'file:///cache/b.json'];

  await nativeShare.shareFiles({uris, title: 'Export'});

  expect(ShareSheet.open).toHaveBeenLastCalledWith({
    urls: uris,
    title: 'Export',
    failOnCancel: false,
  });
});
