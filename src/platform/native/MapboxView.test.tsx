import Mapbox, {
  Camera,
  Image,
  MapView,
  ShapeSource,
  SymbolLayer,
} from '@rnmapbox/maps';
import {act, render, screen} from '@testing-library/react-native';

import {ActiveThemeContext, themes} from '../../theme';
import {createMapboxView} from './MapboxView';

const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => {
  const {Component} = require('react');
  class Container extends Component {
    render() {
      return this.props.children;
    }
  }
  return {
    __esModule: true,
    default: {setAccessToken: jest.fn(), setTelemetryEnabled: jest.fn()},
    Camera: class extends Container {
      setCamera = mockSetCamera;
    },
    ShapeSource: class extends Container {
      getClusterExpansionZoom = async () => 12;
    },
    Image: class extends Container {},
    Images: class extends Container {},
    MapView: class extends Container {},
    SymbolLayer: class extends Container {},
  };
});

const CAMERA = {center: {lat: 60.17, lng: 24.94}, zoom: 15};
const PIN = {
  id: 'a',
  name: 'Fazer',
  position: {lat: 60, lng: 25},
  kind: 'wishlist',
  category: 'cafe',
};

function renderMap(props = {}) {
  const MapboxView = createMapboxView('pk.test');
  const createElement = ({scheme = 'light', ...overrides}) => (
    <ActiveThemeContext value={themes[scheme]}>
      <MapboxView
        pins={[PIN]}
        camera={CAMERA}
        accessibilityLabel="Map"
        {...overrides}
      />
    </ActiveThemeContext>
  );
  render(createElement(props));
  return newProps => screen.rerender(createElement({...props, ...newProps}));
}

const getProps = type => screen.UNSAFE_getByType(type).props;
const getSource = id =>
  screen.UNSAFE_getAllByType(ShapeSource).find(({props}) => props.id === id);
const getImageNames = () =>
  screen.UNSAFE_getAllByType(Image).map(({props}) => props.name);
const moveMap = (center, zoom) =>
  getProps(MapView).onCameraChanged({properties: {center, zoom}});

beforeEach(() => jest.clearAllMocks());

test('sets the access token', () => {
  createMapboxView('pk.test');

  expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.test');
});

test('turns telemetry off', () => {
  renderMap();

  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test.each(['light', 'dark'])('uses the %s style in that theme', scheme => {
  renderMap({scheme});

  expect(getProps(MapView).styleURL).toBe(
    `mapbox://styles/mapbox/${scheme}-v11`,
  );
});

test('disables gestures when it is not interactive', () => {
  renderMap({isInteractive: false});

  expect(getProps(MapView)).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
  });
});

describe('pins', () => {
  test('5,000 pins are one clustered source with one layer', () => {
    renderMap({
      pins: Array.from({length: 5000}, (_, index) => ({
        ...PIN,
        id: `${index}`,
      })),
    });

    const source = getSource('pins');
    expect(source.props.cluster).toBe(true);
    expect(source.props.shape.features).toHaveLength(5000);
    expect(source.findAllByType(SymbolLayer)).toHaveLength(1);
  });

  test('a feature has the longitude first', () => {
    renderMap();

    expect(
      getSource('pins').props.shape.features[0].geometry.coordinates,
    ).toEqual([25, 60]);
  });

  test('each kind has its own registered image', () => {
    const kinds = ['wishlist', 'visited', 'friend', 'unsaved'];
    renderMap({pins: kinds.map(kind => ({...PIN, id: kind, kind}))});

    const names = getSource('pins').props.shape.features.map(
      ({properties}) => properties.image,
    );
    expect(new Set(names).size).toBe(4);
    expect(getImageNames()).toEqual(expect.arrayContaining(names));
  });

  test('each possible cluster size has a registered image', () => {
    renderMap({pins: [PIN, PIN, PIN]});

    expect(getImageNames().filter(name => name.startsWith('cluster'))).toEqual([
      'cluster-2',
      'cluster-3',
    ]);
  });

  test('a press reports each pin once', async () => {
    const onPinsPress = jest.fn();
    renderMap({onPinsPress});
    const {shape, onPress} = getSource('pins').props;

    await onPress({features: [...shape.features, ...shape.features]});

    expect(onPinsPress).toHaveBeenCalledWith(['a']);
  });

  test('a press on a cluster zooms until it splits', async () => {
    renderMap();
    const cluster = {
      geometry: {type: 'Point', coordinates: [25, 60]},
      properties: {cluster: true},
    };

    await getSource('pins').props.onPress({features: [cluster]});

    expect(mockSetCamera).toHaveBeenCalledWith(
      expect.objectContaining({centerCoordinate: [25, 60], zoomLevel: 12}),
    );
  });

  test("the user's position has its own source", () => {
    renderMap({userPosition: {lat: 1, lng: 2}});

    expect(
      getSource('user').props.shape.features[0].geometry.coordinates,
    ).toEqual([2, 1]);
  });
});

describe('camera', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('starts at the camera without an animation', () => {
    renderMap();

    expect(getProps(Camera).defaultSettings).toEqual({
      centerCoordinate: [24.94, 60.17],
      zoomLevel: 15,
    });
    expect(mockSetCamera).not.toHaveBeenCalled();
  });

  test('moves again when an equal camera is a new object', () => {
    const updateMap = renderMap();

    updateMap({camera: {...CAMERA}});

    expect(mockSetCamera).toHaveBeenCalledTimes(1);
  });

  test('reports only the idle camera, with a wrapped longitude', () => {
    const onCameraChange = jest.fn();
    renderMap({onCameraChange});

    moveMap([179, 10], 5);
    moveMap([181, 10], 5);
    jest.runOnlyPendingTimers();

    expect(onCameraChange.mock.calls).toEqual([
      [{center: {lat: 10, lng: -179}, zoom: 5}],
    ]);
  });

  test('keeps its position when the theme changes', () => {
    const updateMap = renderMap();
    moveMap([10, 20], 5);

    updateMap({scheme: 'dark'});

    expect(getProps(Camera).defaultSettings).toEqual({
      centerCoordinate: [10, 20],
      zoomLevel: 5,
    });
  });
});

describe('load errors', () => {
  test('a failed style leaves the pins on a style that needs no network', () => {
    renderMap();

    act(() => getProps(MapView).onMapLoadingError());

    const {styleURL, styleJSON} = getProps(MapView);
    expect(styleURL).toBeUndefined();
    expect(JSON.parse(styleJSON)).toMatchObject({
      sources: {},
      layers: [{type: 'background'}],
    });
    expect(getSource('pins').props.shape.features).toHaveLength(1);
  });

  test('a failed tile is reported and keeps the loaded style', () => {
    const onLoadError = jest.fn();
    renderMap({onLoadError});
    getProps(MapView).onDidFinishLoadingStyle();

    act(() => getProps(MapView).onMapLoadingError());

    expect(onLoadError).toHaveBeenCalled();
    expect(getProps(MapView).styleURL).toBeDefined();
  });
});
