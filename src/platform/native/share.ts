import ShareSheet from 'react-native-share';

import type {Share} from '../share';

export const nativeShare: Share = {
  async shareLink({url, title, message}) {
    await ShareSheet.open({
      url,
      title,
      subject: title,
      ...(message !== undefined && {message}),
      failOnCancel: false,
    });
  },
  async shareFiles({uris, title}) {
    await ShareSheet.open({urls: uris, title, failOnCancel: false});
  },
};
