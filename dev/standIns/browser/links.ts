import type {Links} from '../../../src/platform';

async function showDestination(destination: string): Promise<void> {
  // eslint-disable-next-line no-alert -- the alert stands in for another app
  window.alert(`On a phone, this opens ${destination}.`);
}

export const browserLinks: Links = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  canOpenUrl: async url => /^(https?|mailto|tel):/.test(url),
  openSettings: () => showDestination('the system settings'),
  openStorePage: () => showDestination("Forkmark's store page"),
  openStoreSubscriptions: () => showDestination("the store's subscriptions"),
};
