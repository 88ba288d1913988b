import type {Page} from '@playwright/test';

import {DEMO_POSITION} from '../../../dev/standIns/location';
import {pressControl} from './actions';

/** Saves `count` places, and returns one more that stays unsaved. */
export async function saveNearbyPlaces(account, count) {
  const {data} = await account.api.get('/places/nearby', {
    params: {...DEMO_POSITION, limit: count + 1},
  });
  const [unsavedPlace, ...places] = data.items;
  for (const {id} of places) {
    await account.api.post('/saved-places', {place_id: id, status: 'wishlist'});
  }
  return unsavedPlace;
}

export function setPurchaseOutcome(page: Page, outcome) {
  return page.evaluate(
    name => window.previewPlatform.billing.setOutcome(name),
    outcome,
  );
}

export async function openPaywallFromProfile(page: Page) {
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'See Pro');
}

export async function openExportSheet(page: Page) {
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Settings');
  await pressControl(page, /Export/);
}
