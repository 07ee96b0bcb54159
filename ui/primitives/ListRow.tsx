import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { CARD_PADDING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable } from './Touchable';
import { useTextWidth } from './useTextWidth';

const MIN_TEXT_WIDTH = 72;

export interface ListRowProps extends AccessibilityProps, PropsWithChildren {
  title: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
  onPress?: () => void;
}

/** `children` sit at the trailing edge, and wrap below the text when they leave it too little room. */
export function ListRow({
  title,
  detail,
  icon,
  isDestructive,
  onPress,
  children,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const flexBasis = useTextWidth(MIN_TEXT_WIDTH);
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'destructive' : 'accent'} />}
      <View style={[styles.text, { flexBasis }]}>
        <AppText variant="bodyStrong" color={isDestructive ? 'destructive' : 'heading'}>
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="caption" color="secondary">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

export function Chevron(): ReactNode {
  return <Icon name="caretRight" size={15} color="secondary" weight="bold" />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: 10,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
  },
  text: { flexGrow: 1 },
});
