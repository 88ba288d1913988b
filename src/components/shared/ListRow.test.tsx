import {render, screen} from '@testing-library/react-native';
import {Dimensions, View} from 'react-native';
import '../../i18n';
import {ListRow} from './ListRow';

function renderRow(fontScale: number) {
  jest.spyOn(Dimensions, 'get').mockReturnValue({width: 390, fontScale});
  render(<ListRow title="Maya Reyes" leading={<View testID="avatar" />} />);
}

it('shows its leading element at the default text size', () => {
  renderRow(1);

  expect(screen.getByTestId('avatar')).toBeVisible();
});

it('omits its leading element with large text', () => {
  renderRow(2);

  expect(screen.queryByTestId('avatar')).toBeNull();
});
