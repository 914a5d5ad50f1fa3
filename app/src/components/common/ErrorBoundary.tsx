import { Component, type ReactNode } from 'react';
import { i18n } from '../../i18n';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  /** Leaves the screen that threw. The children then mount again. */
  onReset?: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  private readonly resetError = () => {
    this.props.onReset?.();
    this.setState({ hasError: false });
  };

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen isScrollable>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={i18n.t('errors:crash.title')}
          message={i18n.t('errors:crash.message')}
          action={{ label: i18n.t('errors:crash.action'), onPress: this.resetError }}
        />
      </Screen>
    );
  }
}
