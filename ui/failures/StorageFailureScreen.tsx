import type { ReactNode } from 'react';
import { commonStrings } from '../../core/i18n/commonStrings';
import { useAppStore } from '../../state/hooks';
import { Button } from '../primitives/Button';
import { FailureScreen } from './FailureScreen';

export function StorageFailureScreen(): ReactNode {
  const { openStorage } = useAppStore();
  const { title, message, discard } = commonStrings.storageFailure;
  return (
    <FailureScreen
      icon="warning"
      isWarning
      title={title}
      message={message}
      action={{ label: commonStrings.tryAgain, onPress: () => void openStorage() }}
    >
      <Button label={discard} onPress={() => void openStorage({ discardUnreadable: true })} />
    </FailureScreen>
  );
}
