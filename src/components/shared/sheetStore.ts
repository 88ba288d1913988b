import {createContext, useCallback, useContext, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {create} from 'zustand';
import {createEmitter} from '../../platform/emitter';

interface SheetEntry {
  id: number;
  element: ReactElement;
}

export const useSheetStore = create<{sheets: SheetEntry[]}>(() => ({
  sheets: [],
}));

/** The id of the enclosing sheet, or null outside one. */
export const SheetIdContext = createContext<number | null>(null);

/** Emits the id of each sheet that `useCloseSheet` closes. */
export const sheetCloseEmitter = createEmitter<number | null>();

let nextSheetId = 0;

/**
 * Shows `element`, a component that renders a Sheet, above the tabs and any open
 * sheet. Its props are fixed at this call, so it reads live data through hooks.
 */
export function openSheet(element: ReactElement): void {
  Keyboard.dismiss();
  useSheetStore.setState(({sheets}) => {
    // A double tap must not open the same sheet twice.
    const isAlreadyOpen = sheets.at(-1)?.element.type === element.type;
    return {
      sheets: isAlreadyOpen
        ? sheets
        : [...sheets, {id: nextSheetId++, element}],
    };
  });
}

/** Closes every sheet and keeps their drafts. */
export function closeAllSheets(): void {
  useSheetStore.setState({sheets: []});
}

/** Returns a function that closes the enclosing sheet without confirmation, and removes its draft. */
export function useCloseSheet(): () => void {
  const sheetId = useContext(SheetIdContext);
  return useCallback(() => {
    Keyboard.dismiss();
    sheetCloseEmitter.emit(sheetId);
    useSheetStore.setState(({sheets}) => ({
      sheets: sheets.filter(sheet => sheet.id !== sheetId),
    }));
  }, [sheetId]);
}
