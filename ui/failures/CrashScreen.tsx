import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { commonStrings } from '../../core/i18n/commonStrings';
import { FailureScreen } from './FailureScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  // After a crash in the first render, the splash screen is still showing.
  useEffect(() => void hideSplashScreen(), []);
  return (
    <FailureScreen
      icon="warning"
      isWarning
      {...commonStrings.crash}
      action={{ label: commonStrings.tryAgain, onPress: () => void retry() }}
    />
  );
}
