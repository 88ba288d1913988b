import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderPlaceDetail} from '../../../test/actions';
import {createId, createPlace, createSavedPlace} from '../../../test/factories';
import {renderApp} from '../../../test/renderApp';
import {navigationRef} from '../../navigation/navigationRef';

const savedPlace = createSavedPlace({place: createPlace({name: 'Savoy'})});
const getHeading = () => screen.getByRole('heading', {name: 'Savoy'});

function getScrollView() {
  let element = getHeading();
  while (element.type !== 'RCTScrollView') {
    element = element.parent;
  }
  return element;
}

it('offers Search, not Retry, for a place that the server does not have', async () => {
  await renderApp();

  await act(async () =>
    navigationRef.navigate('PlaceDetail', {placeId: createId()}),
  );

  expect(
    await screen.findByRole('button', {name: 'Search places'}),
  ).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
});

it('repeats the name in the toolbar once the map has scrolled away', async () => {
  await renderPlaceDetail(savedPlace);
  const countNames = () =>
    screen.getAllByText('Savoy', {includeHiddenElements: true}).length;
  const initialCount = countNames();

  fireEvent.scroll(getScrollView(), {nativeEvent: {contentOffset: {y: 300}}});

  expect(countNames()).toBe(initialCount + 1);
});

it('shows another device’s note after a pull to refresh', async () => {
  const {server} = await renderPlaceDetail(savedPlace);
  server.savedPlaces.set(savedPlace.place.id, {...savedPlace, note: 'Terrace'});

  await act(() => getScrollView().props.refreshControl.props.onRefresh());

  expect(screen.getByText('Terrace')).toBeVisible();
});
