import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { FILL_COLORS } from '../../theme/colors';
import { createStylesHook, useColors } from '../../theme/colorScheme';
import { LARGE_BUTTON_HEIGHT, PILL_RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: 'primary' | 'outline' | 'destructive';
  isLarge?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'outline',
  isLarge,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = variant === 'outline' ? 'heading' : 'onFill';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant], isLarge && styles.large, isDisabled && styles.disabled, style]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={[FILL_COLORS.primaryStart, FILL_COLORS.primaryEnd]}
          start={[0, 0]}
          end={[1, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isBusy && <ActivityIndicator color={colors[color]} style={StyleSheet.absoluteFill} />}
      {icon && !isBusy && <Icon name={icon} size={isLarge ? 20 : 18} color={color} weight="bold" />}
      <AppText variant={isLarge ? 'bodyStrong' : 'control'} color={color} isCentered style={isBusy && styles.hidden}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: 68,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 11,
    paddingVertical: 6,
    borderRadius: PILL_RADIUS,
    overflow: 'hidden',
  },
  primary: { backgroundColor: FILL_COLORS.primaryEnd },
  outline: { borderWidth: 1.5, borderColor: colors.outline },
  destructive: { backgroundColor: FILL_COLORS.destructive },
  large: { minHeight: LARGE_BUTTON_HEIGHT, gap: 8, paddingHorizontal: 24 },
  disabled: { opacity: 0.4 },
  hidden: { opacity: 0 },
}));
