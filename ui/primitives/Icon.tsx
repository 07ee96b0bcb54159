import type { IconWeight } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/colorScheme';
import { ICONS, type IconName } from './icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  weight?: IconWeight;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'accent', weight = 'regular' }: IconProps): ReactNode {
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={useColors()[color]} weight={weight} />
    </View>
  );
}
