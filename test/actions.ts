import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {renderApp} from './renderApp';

/** Waits for the control with this accessible name, presses it and flushes the result. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, {name});
  await act(async () => {
    // Not returned: a handler that opens a dialog settles only once it is answered.
    fireEvent.press(control);
  });
}

/** Opens the screen's menu and presses the action `name`. */
export async function chooseMenuAction(name: string) {
  await pressControl('More actions');
  await pressControl(name);
}

/** Replaces the text of the input with this label. */
export async function enterText(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Drags the slider with this label to `value`. */
export async function moveSlider(label: string, value: number) {
  const slider = await screen.findByLabelText(label);
  await act(async () => fireEvent(slider, 'valueChange', value));
}

/** Starts the app with `savedPlace` as its only save, on that place's detail screen. */
export async function renderPlaceDetail(savedPlace, options = {}) {
  const app = await renderApp({savedPlaces: [savedPlace], ...options});
  if (savedPlace.status === 'visited') {
    await pressControl('Visited', 'tab');
  }
  await pressControl(savedPlace.place.name);
  return app;
}

/** Returns those of `names` that are visible, in their order on the screen. */
export function getVisibleOrder(names: string[]) {
  return screen
    .queryAllByText(new RegExp(`^(${names.join('|')})$`))
    .map(text => text.props.children);
}

/** Call before rendering. Returns a function that presses Android's back button. */
export function mockHardwareBack() {
  const listeners = new Set<() => unknown>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  return () =>
    act(async () => {
      [...listeners].reverse().some(listener => listener());
    });
}
