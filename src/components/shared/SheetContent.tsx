import {useRef, useState, type ReactNode} from 'react';
import {
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import {spacing, useTheme} from '../../theme';

interface SheetContentProps {
  isFullBleed: boolean;
  hasFooter: boolean;
  children: ReactNode;
}

/** A sheet's scrolling body. Keeps the focused input visible as the keyboard shrinks it. */
export function SheetContent({
  isFullBleed,
  hasFooter,
  children,
}: SheetContentProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const {colors} = useTheme();
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // Shows that the content continues under the footer. Heights are rounded to pixels.
  const hasDivider = hasFooter && contentHeight > visibleHeight + 1;

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    setVisibleHeight(layout.height);
    revealFocusedInput(layout.height);
  }

  function revealFocusedInput(viewportHeight: number) {
    if (contentRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const y = Math.max(0, top + height + spacing.lg - viewportHeight);
          scrollViewRef.current?.scrollTo({y, animated: false});
        },
      );
    }
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={handleLayout}
        onContentSizeChange={(_width, height) => setContentHeight(height)}>
        <View
          ref={contentRef}
          collapsable={false}
          style={!isFullBleed && styles.padded}>
          {children}
        </View>
      </ScrollView>
      <View
        style={[styles.divider, hasDivider && {backgroundColor: colors.border}]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  divider: {height: 1},
  padded: {
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
});
