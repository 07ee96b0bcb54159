import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { CARD_PADDING } from '../../theme/metrics';
import { Chevron } from './ListRow';
import { Touchable } from './Touchable';

interface DisclosureRowProps extends PropsWithChildren {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A dense row that opens another screen. */
export function DisclosureRow({ onPress, style, children }: DisclosureRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={[styles.row, style]}>
      {children}
      <Chevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: CARD_PADDING,
    paddingRight: 12,
    paddingVertical: 11,
  },
});
