import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';
import {ALL_EDGES, Screen} from './Screen';

/** Replaces `children` with a retry screen when one of them throws while rendering. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  {hasError: boolean}
> {
  state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();
  return (
    <Screen edges={ALL_EDGES}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{label: t('common.crash.action'), onPress: onRetry}}
      />
    </Screen>
  );
}
