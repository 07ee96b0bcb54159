import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING } from '../../theme/metrics';
import { AppText } from '../primitives/AppText';
import { IconDisc } from '../primitives/IconDisc';
import type { NoticeProps } from '../primitives/NoticeCard';

/** A titled paragraph inside a ListCard. */
export function Explanation({ icon, title, message }: Pick<NoticeProps, 'icon' | 'title' | 'message'>): ReactNode {
  return (
    <View accessible style={styles.row}>
      <IconDisc icon={icon} size={40} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="row" color="secondary">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, padding: CARD_PADDING },
  text: { flex: 1, gap: 2 },
});
