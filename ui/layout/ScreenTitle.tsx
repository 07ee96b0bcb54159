import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../primitives/AppText';
import { Row } from '../primitives/Row';

/** `children` sit beside the title. */
export function ScreenTitle({
  title,
  subtitle,
  children,
}: PropsWithChildren<{ title: string; subtitle: string }>): ReactNode {
  return (
    <View style={styles.container}>
      <Row isSpread>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {title}
        </AppText>
        {children}
      </Row>
      <AppText variant="caption" color="secondary">
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: 4 } });
