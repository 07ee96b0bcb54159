import type { ReactNode } from 'react';
import { compassStrings } from '../../core/i18n/compassStrings';
import { forecastStrings } from '../../core/i18n/forecastStrings';
import { formatBearing } from '../../core/i18n/formatValue';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Row';
import { useTurnGuidance, type TurnGuidanceOptions } from './useTurnGuidance';

export function FixedInstruction({ faceBearing }: { faceBearing: number }): ReactNode {
  return <AppText variant="display">{forecastStrings.formatFace(formatBearing(faceBearing))}</AppText>;
}

export function TurnInstruction(options: TurnGuidanceOptions): ReactNode {
  const turnDegrees = useTurnGuidance(options);
  if (turnDegrees === null) return <FixedInstruction faceBearing={options.faceBearing} />;

  return (
    <Row accessible aria-live="polite" gap={10}>
      {turnDegrees < 0 && <Icon name="arrowLeft" size={30} color="heading" weight="bold" />}
      {turnDegrees === 0 && <Icon name="check" size={30} color="live" weight="fill" />}
      <AppText variant="display">
        {turnDegrees === 0 ? compassStrings.aligned : compassStrings.formatTurn(turnDegrees)}
      </AppText>
      {turnDegrees > 0 && <Icon name="arrowRight" size={30} color="heading" weight="bold" />}
    </Row>
  );
}
