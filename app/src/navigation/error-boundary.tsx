import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';

import { queryClient } from '../platform/query-cache';
import { EmptyState } from '../ui/empty-state';

/** Keeps a screen's crash from taking the navigation with it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  // What an earlier version of the app saved may be the cause.
  retry = () => {
    queryClient.removeQueries({ type: 'inactive' });
    this.setState({ failed: false });
  };

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <EmptyState
        icon={CircleAlert}
        title="This screen ran into a problem"
        message="Nothing that you saved is lost."
        action={{ label: 'Try again', onPress: this.retry, write: true }}
      />
    );
  }
}
