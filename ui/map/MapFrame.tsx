import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { areaStrings } from '../../core/i18n/tabStrings';
import { createStylesHook } from '../../theme/colorScheme';
import { PILL_RADIUS } from '../../theme/metrics';
import { AppText } from '../primitives/AppText';

/** The plain ground that shows where tiles are missing, and the map data's attribution. */
export function MapFrame({ width, height, children }: PropsWithChildren<{ width: number; height: number }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { width, height }]}>
      {children}
      <View style={styles.attribution}>
        <AppText variant="small" color="secondary" style={styles.attributionText}>
          {areaStrings.mapAttribution}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.mapLand },
  attribution: {
    position: 'absolute',
    right: 7,
    bottom: 5,
    paddingHorizontal: 7,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.card,
  },
  attributionText: { fontSize: 9.5 },
}));
