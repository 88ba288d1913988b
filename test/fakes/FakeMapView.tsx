import {Pressable, View} from 'react-native';

import type {MapViewProps} from '../../src/platform';

/**
 * Renders each pin as a button named "<name>, <kind>". The view with the test id `map` has the
 * map's props, so `fireEvent(screen.getByTestId('map'), 'cameraChange', camera)` moves the map.
 */
export function FakeMapView(props: MapViewProps) {
  return (
    <View testID="map" {...props}>
      {props.pins.map(pin => (
        <Pressable
          key={pin.id}
          testID="map-pin"
          role="button"
          accessibilityLabel={`${pin.name}, ${pin.kind}`}
          onPress={() => props.onPinsPress?.([pin.id])}
        />
      ))}
    </View>
  );
}
