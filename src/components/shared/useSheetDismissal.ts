import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler} from 'react-native';
import {usePanGesture} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {askConfirmation} from './ConfirmationDialog';
import {useCloseSheet} from './sheetStore';

const DRAG_START_DISTANCE = 8;
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;

/** Dismisses the enclosing sheet by drag or Android's back button, asking first if `isDirty`. */
export function useSheetDismissal(isDirty: boolean) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const dragOffset = useSharedValue(0);

  async function dismissSheet() {
    if (isDirty) {
      dragOffset.set(withTiming(0));
      const shouldDiscard = await askConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      });
      if (!shouldDiscard) {
        return;
      }
    }
    closeSheet();
  }

  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: DRAG_START_DISTANCE,
    onUpdate: ({translationY}) => dragOffset.set(Math.max(0, translationY)),
    onDeactivate: ({translationY, velocityY}) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        void dismissSheet();
      } else {
        dragOffset.set(withTiming(0));
      }
    },
  });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateY: dragOffset.get()}],
  }));

  useHardwareBack(dismissSheet);

  return {dismissSheet, dragGesture, dragStyle};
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
