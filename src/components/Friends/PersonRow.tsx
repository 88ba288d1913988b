import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyles, spacing, useIsLargeText} from '../../theme';
import {Avatar, ListRow} from '../shared';

const AVATAR_SIZE = 42;

export interface PersonRowProps {
  name: string;
  subtitle: string;
  action?: ReactNode;
  /** Moves a wide `action` below the name. Large text always does. */
  isActionBelow?: boolean;
  hasDivider?: boolean;
  onPress?: () => void;
}

export function PersonRow({
  name,
  action,
  isActionBelow,
  hasDivider = true,
  ...rowProps
}: PersonRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText || isActionBelow;

  return (
    <View style={hasDivider && styles.divider}>
      <ListRow
        title={name}
        leading={<Avatar name={name} size={AVATAR_SIZE} />}
        action={!isStacked && action}
        hasDivider={false}
        {...rowProps}
      />
      {isStacked && !!action && (
        <View style={[styles.action, !isLargeText && styles.belowName]}>
          {action}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  divider: {borderBottomWidth: 1, borderBottomColor: colors.border},
  action: {
    alignItems: 'flex-start',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  belowName: {marginLeft: AVATAR_SIZE + spacing.md},
}));
