import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { commonStrings } from '../../core/i18n/commonStrings';
import { homeStrings } from '../../core/i18n/homeStrings';
import { Row } from '../primitives/Row';
import { BoardEntrySummary } from '../world/BoardRow';
import { useBoard } from '../world/useBoard';
import { SummaryCard } from './SummaryCard';

export function BestOnEarthCard(): ReactNode {
  const { board, freshness } = useBoard();
  const entry = board?.entries[0];
  // The card says "now", so a stored board is not enough.
  if (!entry || freshness !== 'live') return null;

  return (
    <SummaryCard
      icon="globe"
      label={homeStrings.bestOnEarth}
      link={{ label: commonStrings.tabs.world, onPress: () => router.navigate('/world') }}
    >
      <Row>
        <BoardEntrySummary entry={entry} />
      </Row>
    </SummaryCard>
  );
}
