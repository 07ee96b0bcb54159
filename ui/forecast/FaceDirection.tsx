import type { ReactNode } from 'react';
import { forecastStrings } from '../../core/i18n/forecastStrings';
import { formatDirection } from '../../core/i18n/formatValue';
import { useAppSelector } from '../../state/hooks';
import { selectDisplayFormat } from '../../state/settings/settingsSelectors';
import { useColors } from '../../theme/colorScheme';
import { AppText } from '../primitives/AppText';
import { DirectionArrow } from '../primitives/DirectionArrow';
import { Row } from '../primitives/Row';

export function FaceDirection({ bearing, isProminent }: { bearing: number; isProminent?: boolean }): ReactNode {
  const { directionFormat } = useAppSelector(selectDisplayFormat);
  const colors = useColors();
  const color = isProminent ? 'heading' : 'secondary';
  return (
    <Row gap={4}>
      <DirectionArrow bearing={bearing} size={isProminent ? 14 : 12} color={colors[color]} />
      <AppText variant={isProminent ? 'rowMedium' : 'caption'} color={color}>
        {forecastStrings.formatFace(formatDirection(bearing, directionFormat))}
      </AppText>
    </Row>
  );
}
