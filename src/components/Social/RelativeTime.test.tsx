import {act, render, screen} from '@testing-library/react-native';

import {getTimeAgo} from '../../../test/socialFactories';
import '../../i18n';
import {RelativeTime} from './RelativeTime';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the label advances while it is on screen', () => {
  render(<RelativeTime timestamp={getTimeAgo(0)} />);
  expect(screen.getByText('now')).toBeVisible();

  act(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByText('1m')).toBeVisible();
});
