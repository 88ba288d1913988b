// The markers' appearance, shared by the Mapbox adapter and its stand-in.
import {View} from 'react-native';

import {AppText} from '../components/shared/AppText';
import {Icon, type IconName} from '../components/shared/Icon';
import {
  categoryStyles,
  createStyles,
  getHueColors,
  radii,
  useTheme,
} from '../theme';
import type {MapPin, MapPinKind} from './map';

export const MARKER_SIZE = 44;
export const FRIEND_HUE = 285;

/** Each kind's badge, so that color is not the only difference. */
const PIN_KIND_ICONS = {
  wishlist: 'bookmark',
  visited: 'check-bold',
  friend: 'account-multiple',
} as const satisfies Partial<Record<MapPinKind, IconName>>;

/** A cluster shows the greatest of these that does not exceed its size. */
export const CLUSTER_STEPS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100, 500];

export function PinMarker({kind, category}: Pick<MapPin, 'kind' | 'category'>) {
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const {icon, hue} = categoryStyles[category];

  if (kind === 'unsaved') {
    const color = getHueColors(hue, scheme).foreground;
    return (
      <View collapsable={false} style={styles.frame}>
        <View style={[styles.disc, styles.unsaved, {borderColor: color}]}>
          <Icon name={icon} size={15} colorValue={color} />
        </View>
      </View>
    );
  }

  const color = {
    wishlist: colors.wishlist,
    visited: colors.primary,
    friend: getHueColors(FRIEND_HUE, scheme).foreground,
  }[kind];
  return (
    <View collapsable={false} style={styles.frame}>
      <View style={[styles.disc, {backgroundColor: color}]}>
        <Icon name={icon} size={18} color="onPrimary" />
      </View>
      <View style={[styles.badge, {borderColor: color}]}>
        <Icon name={PIN_KIND_ICONS[kind]} size={11} colorValue={color} />
      </View>
    </View>
  );
}

export function ClusterMarker({pinCount}: {pinCount: number}) {
  const styles = useStyles();
  const step = Math.max(...CLUSTER_STEPS.filter(value => value <= pinCount));
  return (
    <View collapsable={false} style={styles.frame}>
      <View style={[styles.disc, styles.cluster]}>
        <AppText
          allowFontScaling={false}
          color="onInverseSurface"
          style={styles.count}>
          {step < 10 ? step : `${step}+`}
        </AppText>
      </View>
    </View>
  );
}

export function UserMarker() {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.frame}>
      <View style={styles.halo} />
      <View style={[styles.disc, styles.user]} />
    </View>
  );
}

const centered = {alignItems: 'center', justifyContent: 'center'} as const;

const useStyles = createStyles(({colors}) => ({
  frame: {...centered, width: MARKER_SIZE, height: MARKER_SIZE},
  disc: {
    ...centered,
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  unsaved: {
    width: 28,
    height: 28,
    borderWidth: 1.5,
    backgroundColor: colors.surface,
  },
  badge: {
    ...centered,
    position: 'absolute',
    top: 0,
    right: 0,
    width: 17,
    height: 17,
    borderRadius: radii.pill,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  cluster: {width: 34, height: 34, backgroundColor: colors.textSecondary},
  count: {fontSize: 11, fontWeight: '800'},
  halo: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    opacity: 0.2,
    backgroundColor: colors.wishlist,
  },
  user: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: colors.thumb,
    backgroundColor: colors.wishlist,
  },
}));
