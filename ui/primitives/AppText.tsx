import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/colorScheme';
import { DEFAULT_MAX_FONT_SCALE, MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({ variant, color = 'heading', isCentered, style, ...textProps }: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[styles.text, TEXT_STYLES[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
