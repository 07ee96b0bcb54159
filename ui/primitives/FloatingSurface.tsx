import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';
import { ColorSchemeContext, createStylesHook } from '../../theme/colorScheme';
import { FLOATING_SHADOW, PILL_RADIUS } from '../../theme/metrics';

function OpaquePill({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.pill, styles.opaque, style]} {...viewProps} />;
}

function GlassPill(viewProps: ViewProps): ReactNode {
  const styles = useStyles();
  const colorScheme = use(ColorSchemeContext);
  const [prefersOpaque, setPrefersOpaque] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceTransparencyEnabled().then(setPrefersOpaque);
    const subscription = AccessibilityInfo.addEventListener('reduceTransparencyChanged', setPrefersOpaque);
    return () => subscription.remove();
  }, []);

  if (prefersOpaque) return <OpaquePill {...viewProps} />;
  return <GlassView {...viewProps} colorScheme={colorScheme} style={[styles.pill, viewProps.style]} />;
}

/** The material of the bars that float over content. */
export function FloatingSurface(viewProps: ViewProps): ReactNode {
  return isLiquidGlassAvailable() ? <GlassPill {...viewProps} /> : <OpaquePill {...viewProps} />;
}

const useStyles = createStylesHook((colors) => ({
  pill: { borderRadius: PILL_RADIUS },
  opaque: { backgroundColor: colors.bar, boxShadow: `0 0 0 1px ${colors.barOutline}, ${FLOATING_SHADOW}` },
}));
