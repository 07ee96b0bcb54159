import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../../core/i18n/commonStrings';
import { GUTTER, HEADER_HEIGHT, TOUCH_TARGET } from '../../theme/metrics';
import { closeScreen } from '../navigation/navigation';
import { AppText } from '../primitives/AppText';
import { FloatingIconButton } from '../primitives/IconButton';
import { Row } from '../primitives/Row';

export interface StackHeaderProps {
  title: string;
  isModal?: boolean;
}

export function StackHeader({ title, isModal }: StackHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Row gap={0} style={[styles.header, { marginTop: top }]}>
      <FloatingIconButton
        icon={isModal ? 'close' : 'caretLeft'}
        label={isModal ? commonStrings.close : commonStrings.back}
        onPress={closeScreen}
      />
      <AppText role="heading" variant="figure" isCentered style={styles.title}>
        {title}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, paddingHorizontal: GUTTER, zIndex: 1 },
  title: { flex: 1, marginRight: TOUCH_TARGET, fontSize: 17 },
});
