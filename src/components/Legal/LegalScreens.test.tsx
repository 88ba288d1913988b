import {screen} from '@testing-library/react-native';

import {pressControl} from '../../../test/actions';
import {renderApp} from '../../../test/renderApp';

test.each([
  ['Terms', 'Free and Pro'],
  ['Privacy Policy', 'What we store'],
])('Sign-in opens the %s', async (linkName, heading) => {
  await renderApp({isSignedIn: false});

  await pressControl(linkName, 'link');

  expect(screen.getByRole('heading', {name: heading})).toBeOnTheScreen();
});
