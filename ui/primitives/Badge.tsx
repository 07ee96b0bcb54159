import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/colorScheme';
import { PILL_RADIUS } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Row } from './Row';

export interface BadgeAppearance {
  color: ColorName;
  fill: ColorName;
  icon?: IconName | 'dot';
}

export function Badge({ label, color, fill, icon }: BadgeAppearance & { label: string }): ReactNode {
  const colors = useColors();
  return (
    <Row gap={5} style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon === 'dot' && <View style={[styles.dot, { backgroundColor: colors[color] }]} />}
      {icon && icon !== 'dot' && <Icon name={icon} size={14} color={color} weight="bold" />}
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 11, paddingVertical: 4, borderRadius: PILL_RADIUS },
  dot: { width: 7, height: 7, borderRadius: PILL_RADIUS },
});
