import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Pressable, StyleSheet} from 'react-native';
import Animated, {FadeIn, FadeOut, SlideOutDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, radii, spacing} from '../../theme';
import {askConfirmation} from './ConfirmationDialog';
import {
  SheetFooter,
  SheetHeader,
  SheetPartsContext,
  type SheetParts,
} from './SheetParts';
import {useCloseSheet} from './sheetStore';

interface SheetProps extends Omit<SheetParts, 'onDismiss'> {
  /** When true, dismissing the sheet asks before it discards the input. */
  isDirty?: boolean;
  /** Removes the content's gutter and gaps, for full-width ListRows. */
  isFullBleed?: boolean;
  children: ReactNode;
}

/** The frame of every bottom sheet. Show its owner with `openSheet`. */
export function Sheet({
  isDirty = false,
  isFullBleed = false,
  children,
  ...parts
}: SheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeSheet = useCloseSheet();
  const bottomSheetRef = useRef<BottomSheet>(null);

  async function dismissSheet() {
    const shouldClose =
      !isDirty ||
      (await askConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (shouldClose) {
      closeSheet();
    } else {
      // A drag has already moved the sheet off screen.
      bottomSheetRef.current?.expand();
    }
  }

  useHardwareBack(dismissSheet);

  return (
    <SheetPartsContext value={{...parts, onDismiss: dismissSheet}}>
      <Animated.View
        entering={FadeIn}
        exiting={FadeOut}
        style={StyleSheet.absoluteFill}>
        <Pressable aria-hidden onPress={dismissSheet} style={styles.backdrop} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={parts.title}
        onAccessibilityEscape={dismissSheet}
        exiting={SlideOutDown}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}>
        <BottomSheet
          ref={bottomSheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          topInset={insets.top + spacing.md}
          backgroundComponent={null}
          handleComponent={SheetHeader}
          footerComponent={parts.footer ? SheetFooter : undefined}
          style={styles.sheet}
          onClose={dismissSheet}>
          <BottomSheetScrollView
            enableFooterMarginAdjustment={!!parts.footer}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={StyleSheet.flatten([
              !isFullBleed && styles.content,
              {
                paddingBottom: parts.footer
                  ? spacing.xs
                  : insets.bottom + spacing.gutter,
              },
            ])}>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </SheetPartsContext>
  );
}

/** Subscribes once per focus, so that the newest sheet's listener runs first. */
function useHardwareBack(onBack: () => void): void {
  const onBackRef = useRef(onBack);
  onBackRef.current = onBack;

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBackRef.current();
          return true;
        },
      );
      return () => subscription.remove();
    }, []),
  );
}

const useStyles = createStyles(({colors}) => ({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: {
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
}));
