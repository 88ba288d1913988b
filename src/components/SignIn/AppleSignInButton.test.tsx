import {screen} from '@testing-library/react-native';
import {pressControl} from '../../../test/actions';
import {renderApp} from '../../../test/renderApp';

const LABEL = 'Continue with Apple';
const ROUTE = 'POST /auth/apple';
const credential = {
  identityToken: 'identity-token',
  authorizationCode: 'code',
  nonce: 'nonce',
  fullName: 'Ann Lee',
};

async function renderWelcome() {
  const {server, platform} = await renderApp({isSignedIn: false});
  server.on(ROUTE, () => server.issueTokens());
  return {server, signIn: platform.appleSignIn.signIn};
}

it('signs in with Apple’s credential on iOS', async () => {
  const {server, signIn} = await renderWelcome();
  signIn.mockResolvedValue(credential);

  await pressControl(LABEL);

  expect(await screen.findByText('Save your first place')).toBeVisible();
  expect(server.getRequests(ROUTE)[0].body).toEqual({
    identity_token: 'identity-token',
    authorization_code: 'code',
    nonce: 'nonce',
    full_name: 'Ann Lee',
  });
});

it('is not offered on Android', async () => {
  const appleSignIn = {isSupported: false, signIn: jest.fn()};
  await renderApp({isSignedIn: false, platform: {appleSignIn}});

  await screen.findByText('Continue with e-mail');

  expect(screen.queryByText(LABEL)).toBeNull();
});

it('shows no error when the user cancels', async () => {
  const {server} = await renderWelcome();

  await pressControl(LABEL);

  expect(screen.queryByRole('alert')).toBeNull();
  expect(server.getRequests(ROUTE)).toEqual([]);
});

it('offers e-mail when Apple’s sheet fails', async () => {
  const {signIn} = await renderWelcome();
  signIn.mockRejectedValue(new Error('AuthorizationError 1000'));

  await pressControl(LABEL);

  expect(await screen.findByText(/Apple sign-in didn’t work/)).toBeVisible();
});

it('resends the name, which Apple supplies once, after a failed request', async () => {
  const {server, signIn} = await renderWelcome();
  signIn
    .mockResolvedValueOnce(credential)
    .mockResolvedValue({...credential, fullName: null});
  server.refuseNext(ROUTE, 503, 'apple_unavailable', 'We can’t reach Apple.');
  await pressControl(LABEL);
  await screen.findByText('We can’t reach Apple.');

  await pressControl(LABEL);

  expect(server.getRequests(ROUTE)[1].body).toMatchObject({
    full_name: 'Ann Lee',
  });
});
