import {useRef, type ReactNode} from 'react';
import {
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import {spacing} from '../../theme';

interface SheetContentProps {
  isFullBleed: boolean;
  children: ReactNode;
}

/** A sheet's scrolling body. Keeps the focused input visible as the keyboard shrinks it. */
export function SheetContent({isFullBleed, children}: SheetContentProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput({nativeEvent}: LayoutChangeEvent) {
    const viewportHeight = nativeEvent.layout.height;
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
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}>
      <View
        ref={contentRef}
        collapsable={false}
        style={!isFullBleed && styles.padded}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  padded: {
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
});
