import {useEffect, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {closeAllSheets, SheetIdContext, useSheetStore} from './sheetStore';

/** Renders the sheets passed to `openSheet` above `children`. */
export function SheetHost({children}: PropsWithChildren) {
  const {sheets} = useSheetStore();

  // The host unmounts at sign-out; the next user must not see these sheets.
  useEffect(() => closeAllSheets, []);

  // `aria-hidden` ends a view's flattening. Without `collapsable={false}`, each change
  // would move the native views inside to a new parent, detaching screens and inputs.
  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={sheets.length > 0}
        style={styles.fill}>
        {children}
      </View>
      {sheets.map(({id, element}, index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < sheets.length - 1}
          style={StyleSheet.absoluteFill}>
          <SheetIdContext value={id}>{element}</SheetIdContext>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
