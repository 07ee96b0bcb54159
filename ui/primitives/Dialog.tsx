import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { commonStrings } from '../../core/i18n/commonStrings';
import { FILL_COLORS } from '../../theme/colors';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Row } from './Row';

interface DialogProps extends PropsWithChildren {
  title: string;
  confirmation: Pick<ButtonProps, 'label' | 'onPress' | 'variant'>;
  onCancel: () => void;
}

export function Dialog({ title, confirmation, onCancel, children }: DialogProps): ReactNode {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <Card aria-modal style={styles.card}>
            <AppText role="heading" variant="figure">
              {title}
            </AppText>
            {children}
            <Row canWrap style={styles.buttons}>
              <Button label={commonStrings.cancel} onPress={onCancel} style={styles.button} />
              <Button {...confirmation} style={styles.button} />
            </Row>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: FILL_COLORS.backdrop },
  content: { flexGrow: 1, justifyContent: 'center', padding: 24 },
  card: { padding: 20 },
  buttons: { rowGap: 8, marginTop: 6 },
  button: { flexGrow: 1 },
});
