import {screen} from '@testing-library/react-native';
import {enterText, pressControl} from '../../../test/actions';
import {createUser} from '../../../test/factories';
import {renderApp} from '../../../test/renderApp';
import {SIGN_IN_CODE, TAKEN_HANDLE} from '../../../test/server';
import {useUserPositionStore} from '../../hooks/userPositionStore';

async function renderEmailStep() {
  const app = await renderApp({isSignedIn: false});
  await pressControl('Continue with e-mail');
  return app;
}

async function submitEmail(email = 'ann@example.com') {
  await enterText('E-mail', email);
  await pressControl('Send code');
}

async function renderCodeStep() {
  const app = await renderEmailStep();
  await submitEmail();
  await screen.findByText('Check your e-mail');
  return app;
}

const renderHandleStep = () => renderApp({user: createUser({handle: null})});

describe('e-mail step', () => {
  it('refuses a malformed address without a request', async () => {
    const {server} = await renderEmailStep();
    await submitEmail('ann.example.com');

    expect(
      await screen.findByText('Enter a valid e-mail address.'),
    ).toBeVisible();
    expect(server.getRequests('POST /auth/code/request')).toEqual([]);
  });

  it('shows a refusal and keeps the address', async () => {
    const {server} = await renderEmailStep();
    server.refuseNext(
      'POST /auth/code/request',
      429,
      'rate_limited',
      'Too many codes.',
    );
    await submitEmail();

    expect(await screen.findByText('Too many codes.')).toBeVisible();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'ann@example.com',
    );
  });
});

describe('code step', () => {
  it('forgets the last city of a user whose sign-in expired', async () => {
    await renderCodeStep();
    useUserPositionStore.setState({
      lastCity: {name: 'Lisbon', country_code: 'PT', lat: 38.7, lng: -9.1},
    });

    await enterText('Six-digit code', SIGN_IN_CODE);

    await screen.findByText('Save your first place');
    expect(useUserPositionStore.getState().lastCity).toBeNull();
  });

  it('signs in when the sixth digit is entered', async () => {
    await renderCodeStep();
    await enterText('Six-digit code', SIGN_IN_CODE);

    expect(await screen.findByText('Save your first place')).toBeVisible();
  });

  it('accepts a pasted code that contains spaces', async () => {
    await renderCodeStep();
    await enterText('Six-digit code', [...SIGN_IN_CODE].join(' '));

    expect(await screen.findByText('Save your first place')).toBeVisible();
  });

  it('shows why a code was refused', async () => {
    await renderCodeStep();
    await enterText('Six-digit code', '000000');

    expect(await screen.findByText('That code isn’t right.')).toBeVisible();
  });

  it('spends no attempt on a seventh digit', async () => {
    const {server} = await renderCodeStep();
    await enterText('Six-digit code', '000000');
    await screen.findByText('That code isn’t right.');
    await enterText('Six-digit code', '0000001');

    expect(server.getRequests('POST /auth/code/verify')).toHaveLength(1);
  });

  it('offers no resend during the countdown', async () => {
    await renderCodeStep();

    expect(screen.queryByRole('button', {name: /^Send a new code/})).toBeNull();
  });

  it('sends a new code after the countdown', async () => {
    const {server} = await renderCodeStep();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
    await screen.findByText('Send a new code', {}, {timeout: 10_000});
    clock.mockRestore();
    await pressControl('Send a new code');

    expect(await screen.findByText('A new code is on its way.')).toBeVisible();
    expect(server.getRequests('POST /auth/code/request')).toHaveLength(2);
  });
});

describe('handle step', () => {
  it.each([
    ['ann_eats', '@ann_eats is available.'],
    [TAKEN_HANDLE, `@${TAKEN_HANDLE} is taken. Try another.`],
  ])('reports the availability of %s while typing', async (handle, message) => {
    await renderHandleStep();
    await enterText('Handle', handle);

    expect(await screen.findByText(message)).toBeVisible();
  });

  it.each(['Ann', 'an', 'a'.repeat(21)])(
    'refuses %s and keeps it',
    async handle => {
      await renderHandleStep();
      await enterText('Handle', handle);
      await pressControl('Start saving places');

      expect(await screen.findByRole('alert')).toHaveTextContent(
        /3–20 lowercase/,
      );
      expect(screen.getByLabelText('Handle')).toHaveDisplayValue(handle);
    },
  );

  it('opens the Wishlist once the handle is set', async () => {
    await renderHandleStep();
    await enterText('Handle', 'ann_eats');
    await pressControl('Start saving places');

    expect(await screen.findByText('Save your first place')).toBeVisible();
  });
});
