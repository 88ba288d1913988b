import type {ReactNode} from 'react';
import {View} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from 'react-native-keyboard-controller';
import {SafeAreaView, type Edge} from 'react-native-safe-area-context';
import {createStyles, spacing} from '../../theme';

interface ScreenProps {
  /** The edges to inset. The default suits a screen above the tab bar. */
  edges?: Edge[];
  /** Ends the content above the keyboard, for results below a search field. */
  isKeyboardAvoiding?: boolean;
  children: ReactNode;
}

/** The root of every screen: background and safe area. */
export function Screen({
  edges = ['top', 'left', 'right'],
  isKeyboardAvoiding = false,
  children,
}: ScreenProps) {
  const styles = useStyles();
  return (
    <SafeAreaView edges={edges} style={styles.screen}>
      {isKeyboardAvoiding ? (
        <KeyboardAvoidingView
          automaticOffset
          behavior="padding"
          style={styles.screen}>
          {children}
        </KeyboardAvoidingView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
    </SafeAreaView>
  );
}

/** The `edges` of a screen that has no tab bar below it. */
export const ALL_EDGES: Edge[] = ['top', 'right', 'bottom', 'left'];

interface ScrollContentProps extends KeyboardAwareScrollViewProps {
  /** Removes the gutter and gaps, for full-width ListRows. */
  isFullBleed?: boolean;
}

/** A screen's scrolling body, which keeps the focused input above the keyboard. */
export function ScrollContent({
  isFullBleed,
  contentContainerStyle,
  ...scrollProps
}: ScrollContentProps) {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        !isFullBleed && styles.padded,
        contentContainerStyle,
      ]}
      {...scrollProps}
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1, paddingBottom: spacing.lg},
  padded: {
    gap: spacing.gutter,
    paddingTop: spacing.gutter,
    paddingHorizontal: spacing.gutter,
  },
}));
