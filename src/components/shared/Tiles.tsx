import {StyleSheet, View} from 'react-native';
import {
  categoryStyles,
  getHueColors,
  tones,
  useTheme,
  type ColorPair,
  type Tone,
} from '../../theme';
import type {Category} from '../../types/models';
import {Icon, type IconName} from './Icon';

interface TileProps {
  icon: IconName;
  size: number;
  /** Defaults to a rounded square. */
  radius?: number;
  colorPair: ColorPair;
}

function Tile({icon, size, radius = size / 4, colorPair}: TileProps) {
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: radius,
          backgroundColor: colorPair.background,
        },
      ]}>
      <Icon
        name={icon}
        size={Math.round(Math.max(size * 0.5, Math.min(18, size * 0.6)))}
        colorValue={colorPair.foreground}
      />
    </View>
  );
}

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  radius?: number;
}

export function IconTile({
  tone = 'primary',
  size = 32,
  ...tileProps
}: IconTileProps) {
  const {colors} = useTheme();
  const {foreground, background} = tones[tone];
  return (
    <Tile
      size={size}
      colorPair={{
        foreground: colors[foreground],
        background: colors[background],
      }}
      {...tileProps}
    />
  );
}

interface CategoryTileProps {
  category: Category;
  size?: number;
  radius?: number;
}

export function CategoryTile({category, size = 52, radius}: CategoryTileProps) {
  const {scheme} = useTheme();
  const {icon, hue} = categoryStyles[category];
  return (
    <Tile
      icon={icon}
      size={size}
      radius={radius}
      colorPair={getHueColors(hue, scheme)}
    />
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
