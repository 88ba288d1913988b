import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressControl} from '../../../test/actions';
import {createSavedPlace, createUser} from '../../../test/factories';
import {renderReminderApp} from '../../../test/renderReminderApp';
import {useAppearance} from '../../context/AppThemeProvider';

async function renderSettings(options?) {
  const app = await renderReminderApp(options);
  await pressControl('Profile', 'tab');
  await pressControl('Settings');
  return app;
}

async function setSwitch(name: string, value: boolean) {
  const control = await screen.findByRole('switch', {name});
  await act(async () => {
    fireEvent(control, 'valueChange', value);
  });
}

it('applies a toggle offline, and sends it on reconnection', async () => {
  const {data, setOnline} = await renderSettings();
  await setOnline(false);

  await setSwitch('Friend requests', false);
  expect(
    screen.getByRole('switch', {name: 'Friend requests'}),
  ).not.toBeChecked();
  await setOnline(true);

  expect(data.settings.friend_requests_enabled).toBe(false);
});

it('marks a toggle that has not been sent', async () => {
  const {setOnline} = await renderSettings();
  await setOnline(false);

  await setSwitch('List invitations', false);

  expect(screen.getByText('Waiting to sync')).toBeVisible();
});

it('opens the Paywall from a free user’s reminder row', async () => {
  await renderSettings({user: createUser()});

  await pressControl(/Nearby/);

  expect(await screen.findByText('Restore purchases')).toBeVisible();
});

it('asks for both permissions and starts watching when Nearby is turned on', async () => {
  const {push, getGeofences} = await renderSettings({
    savedPlaces: [createSavedPlace()],
    pushPermission: 'undetermined',
    locationPermission: 'undetermined',
  });

  await setSwitch('Nearby', true);

  await waitFor(() => expect(getGeofences()).toHaveLength(1));
  expect(await push.getPermission()).toBe('granted');
});

it('applies the chosen distance to the geofences', async () => {
  const {getGeofences} = await renderSettings({
    savedPlaces: [createSavedPlace()],
    settings: {nearby_enabled: true},
  });

  await pressControl(/^Distance/);
  await pressControl(/^(1 km|0\.6 mi)/);

  await waitFor(() =>
    expect(getGeofences()).toMatchObject([{radiusMeters: 1000}]),
  );
});

it('stores the chosen delay', async () => {
  const {data} = await renderSettings({settings: {review_enabled: true}});

  await pressControl(/^Delay/);
  await pressControl('7 days');

  expect(data.settings.review_delay_days).toBe(7);
});

it('explains a missing “Always” permission, and leads to the system settings', async () => {
  const {platform} = await renderSettings({
    settings: {nearby_enabled: true},
    locationPermission: 'whenInUse',
  });

  expect(
    await screen.findByText(/need location set to “Always”/),
  ).toBeVisible();
  await pressControl('Change');

  expect(platform.links.openSettings).toHaveBeenCalled();
});

it('leads to the system settings when notifications are denied', async () => {
  const {platform} = await renderSettings({pushPermission: 'denied'});

  await pressControl('Allow');

  expect(platform.links.openSettings).toHaveBeenCalled();
});

it('changes the appearance', async () => {
  await renderSettings();

  await pressControl(/^Appearance/);
  await pressControl('Dark');

  expect(useAppearance.getState().appearance).toBe('dark');
});

it('copies the support address when no mail app opens', async () => {
  const {platform} = await renderSettings();
  platform.links.openUrl.mockRejectedValue(
    new Error('No app handles the URL.'),
  );

  await pressControl(/^Contact support/);

  expect(platform.clipboard.copyText).toHaveBeenCalledWith(
    platform.config.supportEmail,
  );
});
