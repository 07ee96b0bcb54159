import type { ReactNode } from 'react';
import { modeSchema } from '../../core/api/readingSchemas';
import { methodStrings } from '../../core/i18n/aboutStrings';
import { commonStrings } from '../../core/i18n/commonStrings';
import { LoadingCard } from '../forecast/LoadingCard';
import { NoticeCard } from '../primitives/NoticeCard';
import { Footnote } from '../primitives/TextBlocks';
import { useServices } from '../services';
import { useAsyncResult } from '../useAsyncResult';
import { ReliabilityChart } from './ReliabilityChart';

export function ReliabilitySection(): ReactNode {
  const calibration = useAsyncResult(useServices().reports.fetchCalibration);
  if (calibration.status === 'loading') return <LoadingCard />;
  if (calibration.status === 'failed') {
    const action = { label: commonStrings.retry, onPress: calibration.retryLoad };
    return <NoticeCard icon="cloudOff" isWarning {...methodStrings.reliabilityFailed} action={action} />;
  }

  const { bands, brierScore } = calibration.result;
  if (bands.length === 0) return <NoticeCard icon="eye" {...methodStrings.notEnoughReports} />;
  return (
    <>
      {modeSchema.options.map((mode) => (
        <ReliabilityChart key={mode} mode={mode} bands={bands.filter((band) => band.mode === mode)} />
      ))}
      <Footnote>
        {methodStrings.reliabilityNote} {brierScore !== null && methodStrings.formatBrierScore(brierScore)}
      </Footnote>
    </>
  );
}
