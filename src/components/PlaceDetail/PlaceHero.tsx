import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSavedPlace} from '../../hooks/useSavedPlaces';
import {categoryStyles, getHueColors, spacing, useTheme} from '../../theme';
import type {Place} from '../../types/models';
import {createPins} from '../../utils/mapPins';
import {MiniMap} from '../Map/MiniMap';
import {Chip, Icon} from '../shared';
import {DirectionsButton} from './DirectionsButton';

const MIN_TALL_WINDOW_HEIGHT = 640;

/** Without the status bar. Lower on a short phone, so that the actions stay above a toast. */
export function useHeroHeight(): number {
  return useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT ? 180 : 124;
}

/** The mini-map, or the category's icon without a position. It extends under the status bar. */
export function PlaceHero({place}: {place: Place}) {
  const {t} = useTranslation();
  const {scheme} = useTheme();
  const insets = useSafeAreaInsets();
  const status = useSavedPlace(place.id)?.status;
  const pin = createPins([place], () => status ?? 'unsaved').at(0);
  const heroHeight = useHeroHeight();
  const height = heroHeight + insets.top;

  if (pin) {
    return (
      <View style={{height}}>
        <MiniMap {...pin} />
        <DirectionsButton
          name={place.name}
          position={pin.position}
          style={styles.corner}
        />
      </View>
    );
  }

  const {icon, hue} = categoryStyles[place.category];
  const {foreground, background} = getHueColors(hue, scheme);
  return (
    <View
      style={[
        styles.illustration,
        {height, paddingTop: insets.top, backgroundColor: background},
      ]}>
      <Icon
        name={icon}
        size={Math.round(heroHeight / 3)}
        colorValue={foreground}
      />
      <Chip
        label={t('map.noPosition')}
        icon="map-marker-off-outline"
        style={styles.corner}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.lg,
  },
  corner: {position: 'absolute', right: spacing.gutter, bottom: spacing.md},
});
