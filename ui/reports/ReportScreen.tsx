import { useState, type ReactNode } from 'react';
import { reportStrings } from '../../core/i18n/reportStrings';
import { useAppSelector } from '../../state/hooks';
import { selectCanReport } from '../../state/reports/reportSelectors';
import { selectReport } from '../../state/reports/reportsSlice';
import { ActivePlacePage } from '../layout/ActivePlacePage';
import type { PlacePageProps } from '../layout/PlacePager';
import { StackScreen } from '../layout/StackScreen';
import { EmptyState } from '../primitives/EmptyState';
import { useServices } from '../services';
import { ReportConfirmation } from './ReportConfirmation';
import { ReportForm } from './ReportForm';

function ReportPage({ place }: PlacePageProps): ReactNode {
  const { createUuid } = useServices();
  const [reportId] = useState(createUuid);
  const report = useAppSelector((state) => selectReport(state, reportId));
  const canReport = useAppSelector((state) => selectCanReport(state, place));

  if (report) return <ReportConfirmation report={report} />;
  if (canReport) return <ReportForm reportId={reportId} place={place} />;
  return (
    <StackScreen title={reportStrings.title} isModal>
      <EmptyState icon="cloudOff" {...reportStrings.unavailable} />
    </StackScreen>
  );
}

export function ReportScreen(): ReactNode {
  return <ActivePlacePage Page={ReportPage} />;
}
