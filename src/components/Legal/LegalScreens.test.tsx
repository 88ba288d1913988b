import {screen, userEvent} from '@testing-library/react-native';

import {renderApp} from '../../../test/renderApp';

test.each([
  ['Terms', 'Free and Pro'],
  ['Privacy Policy', 'What we store'],
])('Sign-in opens the %s', async (linkName, heading) => {
  await renderApp({isSignedIn: false});

  await userEvent.press(await screen.findByRole('link', {name: linkName}));

  expect(screen.getByRole('heading', {name: heading})).toBeOnTheScreen();
});
