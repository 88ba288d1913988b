import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressControl} from '../../../test/actions';
import {createSavedPlace} from '../../../test/factories';
import {renderApp} from '../../../test/renderApp';
import {showToast} from './Toast';
import {StyleSheet} from 'react-native';

function getToastBottom() {
  let element = screen.getByText('Done');
  while (StyleSheet.flatten(element.props.style)?.bottom === undefined) {
    element = element.parent;
  }
  return StyleSheet.flatten(element.props.style).bottom;
}

it('clears a floating button only while its screen is focused', async () => {
  await renderApp({savedPlaces: [createSavedPlace()]});
  const button = await screen.findByRole('button', {
    name: 'Search for a place',
  });
  fireEvent(button, 'layout', {nativeEvent: {layout: {height: 56}}});
  await act(async () => showToast({message: 'Done'}));
  const bottomAboveButton = getToastBottom();

  await pressControl('Visited', 'tab');

  expect(bottomAboveButton - getToastBottom()).toBe(56 + 16);
});
