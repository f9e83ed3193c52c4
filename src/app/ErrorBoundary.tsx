import { Component, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common';
import { ThemeScope } from '@/components/common/ThemeScope';
import { useServices } from '@/hooks/useServices';

function CrashScreen({ error, onRestart }: { error: unknown; onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  const { crashReporter, device } = useServices();
  useEffect(() => {
    crashReporter.reportError(error);
    device.hideSplashScreen();
  }, [crashReporter, device, error]);

  return (
    <ThemeScope className="flex-1">
      <View className="flex-1 justify-center bg-background px-4">
        <EmptyState
          scene="error"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: onRestart }}
        />
      </View>
    </ThemeScope>
  );
}

interface ErrorBoundaryState {
  error: unknown;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    if (this.state.error === null) return this.props.children;
    return (
      <CrashScreen error={this.state.error} onRestart={() => this.setState({ error: null })} />
    );
  }
}
