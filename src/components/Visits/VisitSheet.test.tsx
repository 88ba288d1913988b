import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  enterText,
  pressControl,
  renderPlaceDetail,
} from '../../../test/actions';
import {
  createRatedPlace,
  createSavedPlace,
  createUser,
} from '../../../test/factories';
import {getToday} from '../../utils/calendarDate';

async function renderLogVisit(options = {}) {
  const app = await renderPlaceDetail(createSavedPlace(), options);
  await pressControl('Log visit');
  return app;
}

async function renderEditVisit() {
  const app = await renderPlaceDetail(
    createRatedPlace('Savoy', 9, {rating_scale: 'ten', note: 'Duck'}),
  );
  await pressControl('Duck');
  return app;
}

async function pickDate(date) {
  await pressControl('Pick a date');
  await enterText('Date', date);
}

async function saveVisit(server, route = 'POST /visits') {
  await pressControl('Save visit');
  await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
  return server.getRequests(route)[0].body;
}

describe('logging a visit', () => {
  it('sends stars and today’s date for a free user', async () => {
    const {server} = await renderLogVisit();
    await pressControl('4 stars', 'radio');

    expect(await saveVisit(server)).toMatchObject({
      rating: 4,
      rating_scale: 'five',
      visited_on: getToday(),
    });
  });

  it('sends the slider’s value for a Pro user', async () => {
    const {server} = await renderLogVisit({user: createUser({tier: 'pro'})});
    await act(async () =>
      fireEvent(screen.getByLabelText('Rating'), 'valueChange', 7),
    );

    expect(await saveVisit(server)).toMatchObject({
      rating: 7,
      rating_scale: 'ten',
    });
  });

  it('gives haptic feedback on a rating', async () => {
    const {platform} = await renderLogVisit();
    await pressControl('4 stars', 'radio');

    expect(platform.haptics.trigger).toHaveBeenCalledWith('selection');
  });

  it('sends no rating after it is cleared', async () => {
    const {server} = await renderLogVisit();
    await pressControl('4 stars', 'radio');
    await pressControl('Clear rating');

    expect(await saveVisit(server)).toMatchObject({rating: null});
  });

  it('sends the picked date', async () => {
    const {server} = await renderLogVisit();
    await pickDate('2025-06-15');

    expect(await saveVisit(server)).toMatchObject({visited_on: '2025-06-15'});
  });

  it('refuses a future date', async () => {
    await renderLogVisit();
    await pickDate('2999-01-01');
    await pressControl('Save visit');

    expect(
      await screen.findByText('A visit can’t be in the future.'),
    ).toBeVisible();
  });

  it('moves the place off the Wishlist', async () => {
    const {server} = await renderLogVisit();
    await saveVisit(server);
    await pressControl('Back');

    expect(await screen.findByText('You’ve tried them all')).toBeVisible();
  });
});

describe('editing a visit', () => {
  const PATCH_ROUTE = 'PATCH /visits/{visit_id}';

  it('leaves out an untouched rating', async () => {
    const {server} = await renderEditVisit();
    await enterText('Note', 'Duck, again');
    const body = await saveVisit(server, PATCH_ROUTE);

    expect(body).toMatchObject({note: 'Duck, again'});
    expect(body).not.toHaveProperty('rating');
  });

  it('sends a changed rating in the current scale', async () => {
    const {server} = await renderEditVisit();
    await pressControl('3 stars', 'radio');

    expect(await saveVisit(server, PATCH_ROUTE)).toMatchObject({
      rating: 3,
      rating_scale: 'five',
    });
  });

  it('deletes the visit after confirmation', async () => {
    await renderEditVisit();
    await pressControl('Delete visit');
    await pressControl('Delete');

    expect(
      await screen.findByRole('button', {name: 'Log visit'}),
    ).toBeVisible();
    expect(screen.queryByText('Duck')).toBeNull();
  });
});

it('keeps a note with a NUL character in the form, with an error', async () => {
  await renderLogVisit();
  await enterText('Note', 'Soup\0');
  await pressControl('Save visit');

  expect(await screen.findByText(/Remove the hidden character/)).toBeVisible();
});
