import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface RowProps extends ViewProps {
  gap?: number;
  /** Pushes the children to both ends. */
  isSpread?: boolean;
  canWrap?: boolean;
}

export function Row({ gap = 8, isSpread, canWrap, style, ...viewProps }: RowProps): ReactNode {
  return (
    <View
      style={[styles.row, { columnGap: gap }, isSpread && styles.spread, canWrap && styles.wrap, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
