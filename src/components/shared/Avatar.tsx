import {View} from 'react-native';
import {createStyles, getHueColors, radii, useTheme} from '../../theme';
import {AppText} from './AppText';

const STRIP_AVATAR_SIZE = 22;

/** Maps `name` to a hue (0-359), so that a person has one color everywhere. */
function getNameHue(name: string): number {
  return [...name].reduce(
    (hue, character) => (hue * 31 + character.charCodeAt(0)) % 360,
    0,
  );
}

interface AvatarProps {
  name: string;
  size?: number;
}

/** A person's initial. Decorative: show or announce the name beside it. */
export function Avatar({name, size = 42}: AvatarProps) {
  const styles = useStyles();
  const {scheme} = useTheme();
  const {foreground, background} = getHueColors(getNameHue(name), scheme);
  const [initial = ''] = name.trim();
  const fontSize = Math.max(11, Math.round(size * 0.38));

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor: background},
      ]}>
      <AppText
        variant="rowTitle"
        allowFontScaling={false}
        style={{color: foreground, fontSize, lineHeight: fontSize * 1.25}}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

interface AvatarStripProps {
  names: string[];
  maxCount?: number;
}

/** Up to `maxCount` overlapping avatars, or fewer and the number of the remaining names. */
export function AvatarStrip({names, maxCount = 3}: AvatarStripProps) {
  const styles = useStyles();
  // The number takes the place of an avatar, so that the strip never grows wider.
  const shownCount = names.length > maxCount ? maxCount - 1 : names.length;
  const overflowCount = names.length - shownCount;

  return (
    <View
      accessible
      role="img"
      aria-label={names.join(', ')}
      style={styles.strip}>
      {names.slice(0, shownCount).map((name, index) => (
        <View
          key={index}
          style={[styles.ring, index > 0 && styles.overlapping]}>
          <Avatar name={name} size={STRIP_AVATAR_SIZE} />
        </View>
      ))}
      {overflowCount > 0 && (
        <AppText
          variant="captionStrong"
          color="textSecondary"
          maxFontSizeMultiplier={1.3}>
          {` +${overflowCount}`}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  strip: {flexDirection: 'row', alignItems: 'center'},
  ring: {borderRadius: radii.pill, borderWidth: 2, borderColor: colors.surface},
  overlapping: {marginLeft: -7},
}));
