import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, TextInput} from 'react-native';
import {
  enterText,
  pressControl,
  renderPlaceDetail,
} from '../../../test/actions';
import {createSavedPlace} from '../../../test/factories';

beforeEach(async () => {
  await renderPlaceDetail(createSavedPlace());
  jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
  await pressControl('Log visit');
});

it('moves the screen reader’s focus into a new sheet', () => {
  const {calls} = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock;

  expect(calls.map(([, eventType]) => eventType)).toEqual(['focus']);
});

it('hides the tabs behind a sheet without changing their native parent', () => {
  const [outermostHiddenView] = screen.root.findAll(
    ({type, props}) => type === 'View' && props['aria-hidden'] === true,
  );

  expect(outermostHiddenView).toHaveProp('collapsable', false);
});

it('has VoiceOver read a field’s error', async () => {
  await enterText('Note', 'a'.repeat(1001));
  await pressControl('Save visit');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Keep it to 1,000 characters or fewer.',
  );
});

it('has VoiceOver read the visit date’s error', async () => {
  await pressControl('Pick a date');
  fireEvent.changeText(screen.getByTestId('date-picker'), '2999-01-01');
  await pressControl('Save visit');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'A visit can’t be in the future.',
  );
});

it('focuses a field that the form refuses', async () => {
  const {focus} = TextInput.prototype;
  await enterText('Note', 'a'.repeat(1001));
  focus.mockClear();

  await pressControl('Save visit');

  expect(focus.mock.contexts[0].props['aria-label']).toBe('Note');
});
