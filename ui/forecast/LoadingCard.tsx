import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonStrings } from '../../core/i18n/commonStrings';
import { createStylesHook } from '../../theme/colorScheme';
import { PILL_RADIUS } from '../../theme/metrics';
import { Card } from '../primitives/Card';
import { Row } from '../primitives/Row';

const LINE_WIDTHS = ['52%', '68%', '44%', '60%'] as const;

/** A skeleton of a list of values. */
export function LoadingCard(): ReactNode {
  const styles = useStyles();
  return (
    <Card accessible role="progressbar" aria-label={commonStrings.loading}>
      {LINE_WIDTHS.map((width) => (
        <Row key={width} isSpread>
          <View style={[styles.line, { width }]} />
          <View style={[styles.line, styles.pill]} />
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  line: { height: 13, borderRadius: PILL_RADIUS, backgroundColor: colors.track },
  pill: { width: 54, height: 30 },
}));
