import {fireEvent, render, screen} from '@testing-library/react-native';
import {AppText, ErrorBoundary} from '.';

it('renders its children again on Try again after a crash', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function UnstableContent() {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return <AppText>Recovered</AppText>;
  }
  render(
    <ErrorBoundary>
      <UnstableContent />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(screen.getByText('Recovered')).toBeVisible();
});
