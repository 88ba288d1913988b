import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {NotificationBell} from '../Notifications/NotificationBell';

/** A tab's own header buttons, followed by those that every tab shows. */
export function TabHeaderActions({children}: PropsWithChildren) {
  return (
    <View style={styles.actions}>
      {children}
      <NotificationBell />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
