import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {createStyles, spacing} from '../../theme';
import {Banner} from './Banner';
import {useToastClearance} from './useToastClearance';

interface ScreenFooterProps extends PropsWithChildren {
  errorMessage?: string;
}

/** Keeps a screen's main action, and its failure, visible below the scrolling content. */
export function ScreenFooter({errorMessage, children}: ScreenFooterProps) {
  const styles = useStyles();
  const handleLayout = useToastClearance();
  return (
    <View onLayout={handleLayout} style={styles.footer}>
      {!!errorMessage && (
        <Banner isRounded tone="error" message={errorMessage} />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
