import {Linking, Platform} from 'react-native';

import type {Links} from '../links';

const PACKAGE_NAME = 'app.forkmark';

function getStoreUrls(appStoreId: string | undefined) {
  return Platform.OS === 'ios'
    ? {
        page: `https://apps.apple.com/app/id${appStoreId}`,
        subscriptions: 'https://apps.apple.com/account/subscriptions',
      }
    : {
        page: `https://play.google.com/store/apps/details?id=${PACKAGE_NAME}`,
        subscriptions: `https://play.google.com/store/account/subscriptions?package=${PACKAGE_NAME}`,
      };
}

export function createNativeLinks(appStoreId: string | undefined): Links {
  const storeUrls = getStoreUrls(appStoreId);
  return {
    openUrl: url => Linking.openURL(url),
    canOpenUrl: url => Linking.canOpenURL(url),
    openSettings: () => Linking.openSettings(),
    openStorePage: () => Linking.openURL(storeUrls.page),
    openStoreSubscriptions: () => Linking.openURL(storeUrls.subscriptions),
  };
}
