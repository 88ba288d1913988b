import {createStyles, radii, shadows, spacing} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';
import {useToastClearance} from './useToastClearance';

interface FloatingButtonProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** A screen's main action. Pad the list under it by FLOATING_BUTTON_CLEARANCE. */
export function FloatingButton({
  label,
  icon = 'plus',
  onPress,
}: FloatingButtonProps) {
  const styles = useStyles();
  const handleLayout = useToastClearance(spacing.gutter);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      onLayout={handleLayout}
      style={styles.button}>
      <Icon name={icon} size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
