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

/** Overlapping avatars, followed by the number of names beyond `maxCount`. */
export function AvatarStrip({names, maxCount = 3}: AvatarStripProps) {
  const styles = useStyles();
  const overflowCount = names.length - maxCount;

  return (
    <View
      accessible
      role="img"
      aria-label={names.join(', ')}
      style={styles.strip}>
      {names.slice(0, maxCount).map((name, index) => (
        <View
          key={index}
          style={[styles.ring, index > 0 && styles.overlapping]}>
          <Avatar name={name} size={STRIP_AVATAR_SIZE} />
        </View>
      ))}
      {overflowCount > 0 && (
        <AppText variant="captionStrong" color="textSecondary">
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
