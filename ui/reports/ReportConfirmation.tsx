import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { commonStrings } from '../../core/i18n/commonStrings';
import { reportStrings } from '../../core/i18n/reportStrings';
import type { Report } from '../../core/reports/report';
import { StackScreen } from '../layout/StackScreen';
import { showHome } from '../navigation/navigation';
import { Button } from '../primitives/Button';
import { ListCard } from '../primitives/Card';
import { ListRow } from '../primitives/ListRow';
import { SkyBanner } from '../sky/SkyBanner';
import { SyncStateBadge } from './SyncStateBadge';

export function ReportConfirmation({ report: { id, seen, syncState } }: { report: Report }): ReactNode {
  const footer = (
    <>
      {seen && (
        <Button
          label={reportStrings.createCard}
          icon="share"
          variant="primary"
          isLarge
          onPress={() => router.replace(`/share/${id}`)}
        />
      )}
      <Button label={commonStrings.done} variant={seen ? 'outline' : 'primary'} isLarge onPress={showHome} />
    </>
  );
  return (
    <StackScreen title={reportStrings.title} isModal footer={footer}>
      <SkyBanner
        title={seen ? reportStrings.thanksSeen : reportStrings.thanksNotSeen}
        message={reportStrings.thanksDetail}
        hasBow={seen}
      />
      <ListCard>
        <ListRow title={reportStrings.yourReport} detail={reportStrings.syncNotes[syncState]}>
          <SyncStateBadge syncState={syncState} />
        </ListRow>
      </ListCard>
    </StackScreen>
  );
}
