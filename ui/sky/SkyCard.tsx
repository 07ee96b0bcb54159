import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { COLORS, SKY_COLORS } from '../../theme/colors';
import { ColorSchemeContext } from '../../theme/colorScheme';
import { CARD_RADIUS, CARD_SHADOW } from '../../theme/metrics';

/** The navy lead card. Its content takes the dark colours in both schemes. */
export function SkyCard({ children, ...viewProps }: Omit<ViewProps, 'style'>): ReactNode {
  return (
    <ColorSchemeContext value="dark">
      <View {...viewProps} style={styles.card}>
        <View style={styles.content}>{children}</View>
      </View>
    </ColorSchemeContext>
  );
}

export function SkyGradient({ isNight, ...viewProps }: ViewProps & { isNight?: boolean }): ReactNode {
  return <LinearGradient colors={isNight ? SKY_COLORS.night : SKY_COLORS.day} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, boxShadow: `0 0 0 1px ${COLORS.dark.divider}, ${CARD_SHADOW}` },
  content: { borderRadius: CARD_RADIUS, overflow: 'hidden', backgroundColor: SKY_COLORS.ground },
});
