import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FRIEND_HUE} from '../../platform/mapMarkers';
import {
  createStyles,
  getHueColors,
  radii,
  shadows,
  spacing,
  useTheme,
} from '../../theme';
import {
  AppText,
  Chip,
  ChipBar,
  Icon,
  TabHeaderActions,
  Touchable,
} from '../shared';
import type {MapLayer} from './useMapContent';

interface MapHeaderProps {
  selectedLayers: MapLayer[];
  onChangeLayers(layers: MapLayer[]): void;
}

/** The search bar, and the chips that filter the pins and serve as their legend. */
export function MapHeader({selectedLayers, onChangeLayers}: MapHeaderProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const navigation = useNavigation();
  const chips = [
    {layer: 'wishlist', icon: 'bookmark', color: colors.wishlist},
    {layer: 'visited', icon: 'check-circle', color: colors.primary},
    {
      layer: 'friend',
      icon: 'account-multiple',
      color: getHueColors(FRIEND_HUE, scheme).foreground,
    },
  ] as const;

  function toggleLayer(layer: MapLayer): void {
    onChangeLayers(
      selectedLayers.includes(layer)
        ? selectedLayers.filter(selectedLayer => selectedLayer !== layer)
        : [...selectedLayers, layer],
    );
  }

  return (
    <>
      <View pointerEvents="box-none" style={styles.row}>
        <Touchable
          aria-label={t('search.placeholder')}
          style={styles.searchBar}
          onPress={() => navigation.navigate('Search')}>
          <Icon name="magnify" color="textSecondary" />
          <AppText variant="lead" color="textSecondary" numberOfLines={1}>
            {t('search.placeholder')}
          </AppText>
        </Touchable>
        <TabHeaderActions />
      </View>
      <ChipBar>
        {chips.map(({layer, icon, color}) => (
          <Chip
            key={layer}
            label={t(`map.layers.${layer}`)}
            icon={icon}
            iconColorValue={color}
            isSelected={selectedLayers.includes(layer)}
            onPress={() => toggleLayer(layer)}
          />
        ))}
      </ChipBar>
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  searchBar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 46,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
