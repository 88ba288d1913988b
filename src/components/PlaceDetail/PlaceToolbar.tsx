import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, spacing} from '../../theme';
import type {SavedPlace} from '../../types/models';
import {IconButton} from '../shared';
import {usePlaceMenu} from './usePlaceMenu';

/** Back and the place's menu, which stay above the scrolling content. */
export function PlaceToolbar({savedPlace}: {savedPlace?: SavedPlace}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openPlaceMenu = usePlaceMenu();

  return (
    <>
      <View style={[styles.statusBarScrim, {height: insets.top}]} />
      <View
        pointerEvents="box-none"
        style={[styles.toolbar, {top: insets.top + spacing.md}]}>
        <IconButton
          icon="chevron-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        {savedPlace && (
          <IconButton
            icon="dots-horizontal"
            label={t('common.more')}
            onPress={() => openPlaceMenu(savedPlace)}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  // Keeps the status bar legible over the content that scrolls under it.
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
    opacity: 0.7,
  },
  toolbar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
}));
