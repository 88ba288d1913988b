import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useId, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {create} from 'zustand';

const useClearanceStore = create<Record<string, number>>(() => ({}));

/** The height above the tab bar that the focused screen's controls occupy. */
export function useBottomControlsHeight(): number {
  return useClearanceStore(heights => Math.max(0, ...Object.values(heights)));
}

/**
 * Keeps toasts above a control while its screen is focused. Returns the control's `onLayout`.
 *
 * @param bottomOffset The distance from the control to the bottom of its screen.
 */
export function useToastClearance(
  bottomOffset = 0,
): (event: LayoutChangeEvent) => void {
  const id = useId();
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      useClearanceStore.setState({[id]: bottomOffset + height});
      return () =>
        useClearanceStore.setState(
          heights =>
            Object.fromEntries(
              Object.entries(heights).filter(([key]) => key !== id),
            ),
          true,
        );
    }, [id, bottomOffset, height]),
  );

  return ({nativeEvent}) => setHeight(nativeEvent.layout.height);
}
