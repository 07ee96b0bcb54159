import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SKY_COLORS } from '../../theme/colors';
import { createStylesHook } from '../../theme/colorScheme';
import { useIsCompact } from '../layout/useCardWidth';
import { AppText } from '../primitives/AppText';

export interface Figure {
  label: string;
  value: string;
}

/** Labelled figures on the navy ground. The gaps between the cells are the dividers, also when they wrap. */
export function FigureRow({ figures }: { figures: Figure[] }): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} style={styles.cell}>
          <AppText variant="label" color="secondary">
            {label}
          </AppText>
          <AppText variant={isCompact ? 'rowStrong' : 'figure'}>{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, paddingTop: 1, backgroundColor: colors.divider },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 12,
    backgroundColor: SKY_COLORS.ground,
  },
}));
