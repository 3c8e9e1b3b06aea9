import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScrollContent } from '@/shared/ui';

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          emotion="surprise"
          title={t('crash.title')}
          message={t('crash.message')}
          actionLabel={t('crash.action')}
          onAction={onRetry}
        />
      </ScrollContent>
    </Screen>
  );
}

type ErrorBoundaryState = { hasError: boolean };

/** Replaces `children` with a recovery screen when one of them throws while rendering. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(): void {
    SplashScreen.hide();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
