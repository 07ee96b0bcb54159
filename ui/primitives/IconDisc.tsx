import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/colorScheme';
import { PILL_RADIUS } from '../../theme/metrics';
import { Icon } from './Icon';
import type { IconName } from './icons';

interface IconDiscProps {
  icon: IconName;
  size: number;
  isWarning?: boolean;
}

export function IconDisc({ icon, size, isWarning }: IconDiscProps): ReactNode {
  const backgroundColor = useColors()[isWarning ? 'warningFill' : 'selected'];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={isWarning ? 'warning' : 'accent'} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: PILL_RADIUS },
});
