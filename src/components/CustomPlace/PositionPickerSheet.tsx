import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {usePlatform} from '../../context/PlatformProvider';
import type {MapPin, Position} from '../../platform';
import {createStyles, radii} from '../../theme';
import {STREET_ZOOM, WORLD_CAMERA} from '../../utils/mapProjection';
import {Button, Icon, Sheet, useCloseSheet} from '../shared';

const NO_PINS: MapPin[] = [];
const PIN_SIZE = 44;

interface PositionPickerSheetProps {
  /** Null starts with the whole world. */
  center: Position | null;
  onConfirm(position: Position): void;
}

/** A map that moves under a fixed pin. */
export function PositionPickerSheet({
  center,
  onConfirm,
}: PositionPickerSheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {MapView} = usePlatform();
  const closeSheet = useCloseSheet();
  const mapHeight = useWindowDimensions().height / 2;
  const [initialCamera] = useState(
    center ? {center, zoom: STREET_ZOOM} : WORLD_CAMERA,
  );
  const [camera, setCamera] = useState(initialCamera);

  return (
    <Sheet
      title={t('customPlace.pickerTitle')}
      subtitle={t('customPlace.pickerSubtitle')}
      footer={
        <Button
          label={t('customPlace.pickerConfirm')}
          onPress={() => {
            onConfirm(camera.center);
            closeSheet();
          }}
        />
      }>
      <View style={[styles.map, {height: mapHeight}]}>
        <MapView
          pins={NO_PINS}
          camera={initialCamera}
          accessibilityLabel={t('customPlace.pickerTitle')}
          onCameraChange={setCamera}
        />
        <View pointerEvents="none" style={styles.pin}>
          <Icon name="map-marker" size={PIN_SIZE} color="primary" />
        </View>
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({colors}) => ({
  map: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  // The glyph's tip is 10/24 of its size below its center, and must mark the map's center.
  pin: {transform: [{translateY: (-PIN_SIZE * 10) / 24}]},
}));
