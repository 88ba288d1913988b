import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Modal, ScrollView, View} from 'react-native';
import {create} from 'zustand';
import {createStyles, radii, shadows, spacing} from '../../theme';
import {AppText} from './AppText';
import {Button} from './Button';

interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationRequest extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

const useConfirmationStore = create<{request: ConfirmationRequest | null}>(
  () => ({request: null}),
);

function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({request: null});
}

function cancelConfirmation(): void {
  resolveConfirmation(false);
}

/** Shows a dialog and resolves to true if the user confirms. Cancels any open dialog. */
export function askConfirmation(
  options: ConfirmationOptions,
): Promise<boolean> {
  cancelConfirmation();
  Keyboard.dismiss();
  return new Promise(resolve =>
    useConfirmationStore.setState({request: {...options, resolve}}),
  );
}

/** Renders the dialog of `askConfirmation`. Mounted once, by App. */
export function ConfirmationHost() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {request} = useConfirmationStore();

  useEffect(() => cancelConfirmation, []);

  if (!request) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={cancelConfirmation}>
      <ScrollView
        style={styles.backdrop}
        contentContainerStyle={styles.content}>
        <View
          role="alertdialog"
          aria-label={request.title}
          style={styles.dialog}>
          <AppText role="heading" variant="sheetTitle" align="center">
            {request.title}
          </AppText>
          {!!request.message && (
            <AppText color="textSecondary" align="center">
              {request.message}
            </AppText>
          )}
          <View style={styles.actions}>
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'destructive' : 'primary'}
              size="medium"
              onPress={() => resolveConfirmation(true)}
            />
            <Button
              label={request.cancelLabel ?? t('common.cancel')}
              variant="secondary"
              size="medium"
              onPress={cancelConfirmation}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles(({colors}) => ({
  backdrop: {backgroundColor: colors.backdrop},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 342,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  actions: {gap: spacing.sm, marginTop: spacing.md},
}));
