import {createVisitWrite} from '../../src/sync/savedPlaces/writes';
import {formatCalendarDate, toCalendarDate} from '../../src/utils/calendarDate';
import {
  createVisitInput,
  expect,
  submitWrites,
  test,
  waitUntilSynced,
} from './support/headlessFixtures';

const LOS_ANGELES = 'America/Los_Angeles';
const AUCKLAND = 'Pacific/Auckland';
const machineTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

test.afterEach(() => {
  process.env.TZ = machineTimeZone;
});

// At each of these local hours, it is another date in UTC and in the other zone.
for (const [loggedIn, hour, sentFrom] of [
  [LOS_ANGELES, 23, AUCKLAND],
  [AUCKLAND, 0, LOS_ANGELES],
]) {
  test(`15 June, logged in ${loggedIn} and sent from ${sentFrom}, stays 15 June`, async ({
    account,
    startDevice,
  }) => {
    const place = await account.savePlace('karl fazer');
    const {app, network} = await startDevice();
    network.disconnect();
    process.env.TZ = loggedIn;
    const visitedOn = toCalendarDate(new Date(2025, 5, 15, hour, 30));
    await submitWrites(
      app,
      createVisitWrite(place, createVisitInput({visited_on: visitedOn})),
    );

    process.env.TZ = sentFrom;
    network.reconnect();
    await app.start();
    await waitUntilSynced(app);

    const [visit] = app.savedPlaces[0].visits;
    expect(formatCalendarDate(visit.visited_on, 'en-GB')).toBe('15 Jun 2025');
  });
}

for (const timezoneId of [LOS_ANGELES, AUCKLAND]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({timezoneId});

    test('Place Detail shows a visit on 15 June as 15 June', async ({
      account,
      openApp,
    }) => {
      const place = await account.savePlace('karl fazer');
      await account.logVisit(place, {visited_on: '2025-06-15'});

      const page = await openApp(account, {path: `/places/${place.id}`});

      await expect(page.getByLabel('Jun 15, 2025')).toBeVisible();
    });
  });
}
