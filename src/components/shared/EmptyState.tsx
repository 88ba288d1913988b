import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {ApiError} from '../../services/apiError';
import {radii, spacing, type Tone} from '../../theme';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import type {IconName} from './Icon';
import {IconTile} from './Tiles';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  /** Further actions, below the main one. */
  children?: ReactNode;
}

/** Fills the available space, and scrolls if that is too small. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <IconTile icon={icon} tone={tone} size={72} radius={radii.pill} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </ScrollView>
  );
}

interface ErrorStateProps {
  error: ApiError;
  onRetry: () => void;
}

export function ErrorState({error, onRetry}: ErrorStateProps) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={
        error.isConnectionError ? 'cloud-off-outline' : 'alert-circle-outline'
      }
      tone="warning"
      title={t('common.errorTitle')}
      message={error.message}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        onPress: () => onRetry(),
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  text: {gap: spacing.sm, maxWidth: 320},
  action: {minWidth: 148},
});
