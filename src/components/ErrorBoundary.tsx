import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { Component, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { spacingScale } from '../theme/spacingScale';
import { ErrorState } from './ErrorState';

interface ErrorBoundaryState {
  error: Error | null;
}

/** Replaces children that throw while rendering with an error page whose Retry remounts them. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) {
      return this.props.children;
    }
    return (
      <ErrorFallback
        error={error}
        onReset={() => this.setState({ error: null })}
      />
    );
  }
}

function ErrorFallback({
  error,
  onReset,
}: {
  error: Error;
  onReset: () => void;
}) {
  const queryClient = useQueryClient();

  function retryRender(): void {
    // A cached response may be the cause, and would otherwise fail on every launch.
    if (onlineManager.isOnline()) {
      queryClient.removeQueries({ type: 'inactive' });
    }
    onReset();
  }

  return (
    <ScrollView contentContainerStyle={styles.page}>
      <SafeAreaView>
        <ErrorState error={error} onRetry={retryRender} />
      </SafeAreaView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', padding: spacingScale.gutter },
});
