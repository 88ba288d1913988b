import {View} from 'react-native';
import {createStyles, radii, spacing} from '../../theme';
import {Touchable, type TouchableProps} from './Touchable';
import type {ReactNode} from 'react';

interface CardProps extends Omit<TouchableProps, 'children'> {
  isSelected?: boolean;
  children: ReactNode;
}

/** A bordered surface: a button with `onPress`, and a plain container without. */
export function Card({
  isSelected,
  style,
  children,
  ...touchableProps
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isSelected && styles.selected, style];

  if (!touchableProps.onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable style={cardStyle} {...touchableProps}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
}));
