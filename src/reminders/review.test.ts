import {waitFor} from '@testing-library/react-native';

import {createPushStandIn} from '../../dev/standIns/push';
import {pressControl} from '../../test/actions';
import {reopenApp} from '../../test/device';
import {
  createRatedPlace,
  createSavedPlace,
  createUser,
} from '../../test/factories';
import {
  flushDeviceTasks,
  renderReminderApp,
} from '../../test/renderReminderApp';
import {scheduleReviewReminders} from './review';

const DAY_MS = 24 * 3_600_000;
const settings = {review_enabled: true, review_delay_days: 3};
const unrated = createRatedPlace('Savoy', null);

function createReminder({place}, dayCount: number) {
  return {
    place_id: place.id,
    due_at: new Date(Date.now() + dayCount * DAY_MS).toISOString(),
  };
}

function scheduleReminders(
  push,
  savedPlaces,
  serverReminders,
  accessEndTime = Infinity,
) {
  const savedPlacesById = new Map(
    savedPlaces.map(item => [item.place.id, item]),
  );
  return scheduleReviewReminders(push, {
    savedPlaces: savedPlacesById,
    confirmedSavedPlaces: savedPlacesById,
    operations: [],
    serverReminders,
    delayDays: 3,
    accessEndTime,
  });
}

describe('scheduleReviewReminders', () => {
  test('schedules the 64 earliest reminders', async () => {
    const push = createPushStandIn();
    const savedPlaces = Array.from({length: 70}, (_, index) =>
      createRatedPlace(`Bar ${index}`, null),
    );
    const reminders = savedPlaces.map((item, index) =>
      createReminder(item, 1 + index / 100),
    );

    await scheduleReminders(push, savedPlaces, [...reminders].reverse());

    expect(
      push.state.getState().scheduled.map(({data}) => data.ref_id),
    ).toEqual(reminders.slice(0, 64).map(({place_id}) => place_id));
  });

  test.each([
    ['whose time has passed', -1, Infinity],
    ['that is due after Pro ends', 2, Date.now() + DAY_MS],
  ])('skips a reminder %s', async (_case, dayCount, accessEndTime) => {
    const push = createPushStandIn();

    await scheduleReminders(
      push,
      [unrated],
      [createReminder(unrated, dayCount)],
      accessEndTime,
    );

    expect(await push.getScheduledNotificationIds()).toEqual([]);
  });

  test.each([
    ['a rating', [{...unrated, current_rating: 4}]],
    ['a move to Wishlist', [{...unrated, status: 'wishlist'}]],
    ['a removal', []],
  ])(
    'cancels after %s, before the server knows of it',
    async (_cause, savedPlaces) => {
      const push = createPushStandIn();
      const reminders = [createReminder(unrated, 1)];
      await scheduleReminders(push, [unrated], reminders);

      await scheduleReminders(push, savedPlaces, reminders);

      expect(await push.getScheduledNotificationIds()).toEqual([]);
    },
  );

  test('keeps an undelivered banner that the server has already swept', async () => {
    const push = createPushStandIn();
    await scheduleReminders(push, [unrated], [createReminder(unrated, 1)]);

    await scheduleReminders(push, [unrated], []);

    expect(await push.getScheduledNotificationIds()).toHaveLength(1);
  });
});

test('a visit that is logged offline schedules the banner after the delay', async () => {
  const savedPlace = createSavedPlace();
  const app = await renderReminderApp({savedPlaces: [savedPlace], settings});
  await app.setOnline(false);

  await pressControl(savedPlace.place.name);
  await pressControl('Log visit');
  await pressControl('Save visit');
  await flushDeviceTasks();

  const [{title, deliveryTime}] = app.getScheduled();
  expect(title).toBe(`How was ${savedPlace.place.name}?`);
  expect(Math.round((deliveryTime.getTime() - Date.now()) / DAY_MS)).toBe(3);
});

test('a lapse of Pro cancels the banners', async () => {
  const reviewReminders = [createReminder(unrated, 1)];
  const app = await renderReminderApp({
    savedPlaces: [unrated],
    settings,
    reviewReminders,
  });
  await waitFor(() => expect(app.getScheduled()).toHaveLength(1));

  app.server.user = createUser({id: app.server.user.id});
  await reopenApp();

  await waitFor(() => expect(app.getScheduled()).toEqual([]));
});
