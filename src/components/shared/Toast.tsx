import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {create} from 'zustand';
import {i18n} from '../../i18n';
import {createStyles, radii, shadows, spacing} from '../../theme';
import {AppText} from './AppText';
import {useSheetStore} from './sheetStore';
import {Touchable} from './Touchable';
import {useBottomControlsHeight} from './useToastClearance';

const DEFAULT_DURATION_MS = 4000;
const TAB_BAR_HEIGHT = 61;

interface Toast {
  message: string;
  action?: {label: string; onPress: () => void};
  durationMs?: number;
  /** The entity whose write the toast confirms. A refusal of that write hides it. */
  entityId?: string;
}

const useToastStore = create<{toast: Toast | null}>(() => ({toast: null}));

/** Shows a short message with an optional action, replacing the current toast. */
export function showToast(toast: Toast): void {
  useToastStore.setState({toast});
  AccessibilityInfo.announceForAccessibility(toast.message);
}

/** Reports that a write could not be stored on the device. */
export function showSaveFailure(): void {
  showToast({message: i18n.t('common.saveFailed')});
}

export function useToastEntityId(): string | undefined {
  return useToastStore(({toast}) => toast?.entityId);
}

export function hideToast(): void {
  useToastStore.setState({toast: null});
}

/** Renders the toast of `showToast`. Mounted once, by App. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {toast} = useToastStore();
  const hasOpenSheet = useSheetStore(({sheets}) => sheets.length > 0);
  const controlsHeight = useBottomControlsHeight();

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        hideToast,
        toast.durationMs ?? DEFAULT_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }
  const {message, action} = toast;
  const bottom = insets.bottom + TAB_BAR_HEIGHT + controlsHeight + spacing.md;
  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      enabled={!hasOpenSheet}
      offset={{opened: bottom - spacing.gutter}}
      // At the bottom, the toast would cover an open sheet's fields.
      style={[
        styles.container,
        hasOpenSheet ? {top: insets.top + spacing.sm} : {bottom},
      ]}>
      <View pointerEvents={action ? 'auto' : 'none'} style={styles.toast}>
        <AppText color="onInverseSurface" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            hitSlop={spacing.gutter}
            onPress={() => {
              hideToast();
              action.onPress();
            }}>
            <AppText variant="bodyStrong" color="inversePrimary">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({colors}) => ({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    maxWidth: '100%',
    paddingVertical: spacing.md,
    paddingHorizontal: 20,
    borderRadius: radii.sheet + 2,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: {flexShrink: 1},
}));
