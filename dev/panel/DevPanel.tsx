import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';
import {Modal, Pressable, ScrollView, StyleSheet, Text} from 'react-native';

import {type DevTools, DevToolsContext, useDevTools} from './context';
import {useStoredTokens} from './hooks';
import {PANEL_COLOR, PanelButton} from './parts';
import {AccountSection} from './sections/AccountSection';
import {BillingSection} from './sections/BillingSection';
import {NotificationSection} from './sections/NotificationSection';
import {PositionSection} from './sections/PositionSection';
import {SignInCodeSection} from './sections/SignInCodeSection';
import {TierSection} from './sections/TierSection';
import {SignInShortcuts} from './SignInShortcuts';

// The panel's requests go to localhost, so they run whatever the connectivity state is.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: {networkMode: 'always'},
    mutations: {networkMode: 'always'},
  },
});

export function DevPanel({devTools}: {devTools: DevTools}) {
  return (
    <DevToolsContext value={devTools}>
      <QueryClientProvider client={queryClient}>
        <PanelOverlay />
      </QueryClientProvider>
    </DevToolsContext>
  );
}

function PanelOverlay() {
  const {standIns} = useDevTools();
  const [isOpen, setIsOpen] = useState(false);
  const isSignedOut = useStoredTokens() === null;
  const closePanel = () => setIsOpen(false);

  return (
    <>
      {isSignedOut && <SignInShortcuts />}
      <Pressable
        accessibilityRole="button"
        accessibilityLabel="Open dev panel"
        hitSlop={8}
        onPress={() => setIsOpen(true)}
        style={styles.tab}>
        <Text style={styles.tabLabel}>{'D\nE\nV'}</Text>
      </Pressable>
      <Modal visible={isOpen} onRequestClose={closePanel}>
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <AccountSection />
          <SignInCodeSection />
          <TierSection />
          <BillingSection />
          {standIns && <PositionSection {...standIns} />}
          <NotificationSection onOpenApp={closePanel} />
          <PanelButton label="Close dev panel" onPress={closePanel} />
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  // Fits inside the screens' 16-point gutter.
  tab: {
    position: 'absolute',
    right: 0,
    top: '60%',
    width: 14,
    paddingVertical: 8,
    alignItems: 'center',
    backgroundColor: PANEL_COLOR,
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    opacity: 0.6,
  },
  tabLabel: {color: '#FFFFFF', fontSize: 8, fontWeight: '700'},
  panel: {backgroundColor: PANEL_COLOR},
  content: {gap: 24, paddingHorizontal: 16, paddingVertical: 64},
});
