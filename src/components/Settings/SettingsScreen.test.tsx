import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {getVisibleOrder, pressControl} from '../../../test/actions';
import {createSavedPlace, createUser} from '../../../test/factories';
import {renderReminderApp} from '../../../test/renderReminderApp';
import {useAppearance} from '../../context/AppThemeProvider';
import {formatDistance, isImperialLocale} from '../../utils/distance';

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

it('marks only the row of the setting that has not been sent', async () => {
  const {setOnline} = await renderSettings({settings: {review_enabled: true}});
  await setOnline(false);

  await pressControl(/^Delay/);
  await pressControl('7 days');

  const row = screen.getByRole('button', {name: /^Delay/});
  expect(within(row).getByText('Waiting to sync')).toBeVisible();
  expect(screen.getAllByText('Waiting to sync')).toHaveLength(1);
});

it('tells screen readers that a locked row comes with Pro', async () => {
  await renderSettings({user: createUser()});

  expect(screen.getByRole('button', {name: /Nearby/})).toHaveProp(
    'accessibilityHint',
    'Comes with Pro',
  );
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
  await pressControl(formatDistance(1000));

  await waitFor(() =>
    expect(getGeofences()).toMatchObject([
      {radiusMeters: isImperialLocale() ? 966 : 1000},
    ]),
  );
});

it.each([
  ['en-US', ['500 ft', '0.2 mi', '0.3 mi', '0.4 mi', '0.5 mi', '0.6 mi']],
  ['en-IE', ['100 m', '200 m', '300 m', '500 m', '750 m', '1 km']],
])(
  'offers round distances in the units of %s',
  async (locale, expectedLabels) => {
    jest
      .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
      .mockReturnValue({locale});
    await renderSettings({settings: {nearby_enabled: true}});

    await pressControl(/^Distance/);

    expect(getVisibleOrder(['[\\d.]+ (ft|mi|m|km)'])).toEqual(expectedLabels);
  },
);

it.each([
  ['en-US', 100, '330 ft'],
  ['en-US', 200, '0.1 mi'],
  ['en-US', 300, '0.2 mi'],
  ['en-IE', 483, '480 m'],
])(
  'selects one distance in %s for a stored radius of %d m',
  async (locale, radius, expectedLabel) => {
    jest
      .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
      .mockReturnValue({locale});
    await renderSettings({
      settings: {nearby_enabled: true, nearby_radius_m: radius},
    });

    await pressControl(/^Distance/);

    expect(screen.getByRole('button', {selected: true})).toHaveTextContent(
      expectedLabel,
      {exact: false},
    );
  },
);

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
