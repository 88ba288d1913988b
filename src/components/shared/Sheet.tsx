import type {ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, radii, spacing} from '../../theme';
import {SheetContent} from './SheetContent';
import {SheetHeader, type SheetHeaderProps} from './SheetHeader';
import {useSheetDismissal} from './useSheetDismissal';

const ENTERING_ANIMATION = SlideInDown.easing(Easing.bezier(0.2, 0.9, 0.3, 1));

interface SheetProps extends Omit<SheetHeaderProps, 'onDismiss'> {
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** When true, dismissing the sheet asks before it discards the input. */
  isDirty?: boolean;
  /** Removes the content's gutter and gaps, for full-width ListRows. */
  isFullBleed?: boolean;
  children: ReactNode;
}

/** The frame of every bottom sheet, as tall as its content. Show its owner with `openSheet`. */
export function Sheet({
  footer,
  isDirty = false,
  isFullBleed = false,
  children,
  ...headerProps
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {dismissSheet, dragGesture, dragStyle} = useSheetDismissal(isDirty);
  const paddingBottom = Math.max(insets.bottom, spacing.gutter);

  return (
    <>
      <Animated.View
        entering={FadeIn}
        exiting={FadeOut}
        style={StyleSheet.absoluteFill}>
        <Pressable aria-hidden onPress={dismissSheet} style={styles.backdrop} />
      </Animated.View>
      <Animated.View
        entering={ENTERING_ANIMATION}
        exiting={SlideOutDown}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}>
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the home indicator, so that inset is not kept above it.
          keyboardVerticalOffset={spacing.gutter - paddingBottom}
          pointerEvents="box-none"
          style={[styles.container, {paddingTop: insets.top + spacing.md}]}>
          <Animated.View
            role="dialog"
            aria-label={headerProps.title}
            onAccessibilityEscape={dismissSheet}
            style={[styles.sheet, {paddingBottom}, dragStyle]}>
            <GestureDetector gesture={dragGesture}>
              <SheetHeader {...headerProps} onDismiss={dismissSheet} />
            </GestureDetector>
            <SheetContent isFullBleed={isFullBleed} hasFooter={!!footer}>
              {children}
            </SheetContent>
            {!!footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  container: {flex: 1, justifyContent: 'flex-end'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
}));
