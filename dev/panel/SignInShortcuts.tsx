import {StyleSheet, View} from 'react-native';
import {initialWindowMetrics} from 'react-native-safe-area-context';

import {useDemoAccounts, useDemoSignIn, useLatestSignInCode} from './hooks';
import {PANEL_COLOR, PanelButton, PanelText} from './parts';

/** Shown while signed out: the first demo account and the latest e-mailed code. */
export function SignInShortcuts() {
  const account = useDemoAccounts()?.[0];
  const latestCode = useLatestSignInCode();
  const signIn = useDemoSignIn();

  return (
    <View style={styles.bar}>
      {latestCode && (
        <View style={styles.code}>
          <PanelText>Code {latestCode.code}</PanelText>
        </View>
      )}
      {account && (
        <PanelButton
          label="Open demo account"
          onPress={() => signIn.mutate(account.email)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 8,
    right: 8,
    flexDirection: 'row',
    gap: 8,
  },
  code: {
    backgroundColor: PANEL_COLOR,
    borderRadius: 16,
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
});
