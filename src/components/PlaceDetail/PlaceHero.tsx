import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {categoryStyles, getHueColors, useTheme} from '../../theme';
import type {Place} from '../../types/models';
import {Icon} from '../shared';

const HEIGHT = 160;

/** The picture at the top of Place Detail. It extends under the status bar. */
export function PlaceHero({place}: {place: Place}) {
  const {scheme} = useTheme();
  const insets = useSafeAreaInsets();
  const {icon, hue} = categoryStyles[place.category];
  const {foreground, background} = getHueColors(hue, scheme);

  return (
    <View
      style={[
        styles.hero,
        {
          height: HEIGHT + insets.top,
          paddingTop: insets.top,
          backgroundColor: background,
        },
      ]}>
      <Icon name={icon} size={72} colorValue={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {alignItems: 'center', justifyContent: 'center'},
});
