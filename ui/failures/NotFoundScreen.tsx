import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { commonStrings } from '../../core/i18n/commonStrings';
import { FailureScreen } from './FailureScreen';

export function NotFoundScreen(): ReactNode {
  const { title, message, action } = commonStrings.notFound;
  return (
    <FailureScreen
      icon="rainbowCloud"
      title={title}
      message={message}
      action={{ label: action, onPress: () => router.dismissTo('/') }}
    />
  );
}
