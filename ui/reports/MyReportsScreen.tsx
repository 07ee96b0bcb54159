import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { reportStrings } from '../../core/i18n/reportStrings';
import { useAppSelector } from '../../state/hooks';
import { selectReports } from '../../state/reports/reportsSlice';
import { GUTTER } from '../../theme/metrics';
import { CardList } from '../layout/CardList';
import { StackHeader } from '../layout/StackHeader';
import { EmptyState } from '../primitives/EmptyState';
import { ReportRow } from './ReportRow';

export function MyReportsScreen(): ReactNode {
  const reports = useAppSelector(selectReports);
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <StackHeader title={reportStrings.myReports} />
      <CardList
        items={reports}
        getKey={({ id }) => id}
        renderRow={(report) => <ReportRow report={report} />}
        header={reports.length === 0 && <EmptyState icon="eye" {...reportStrings.empty} />}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottom }}
      />
    </>
  );
}
