import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import type { NoticeProps } from './NoticeCard';

export function EmptyState({
  icon,
  title,
  message,
  isWarning,
  action,
  children,
}: PropsWithChildren<NoticeProps>): ReactNode {
  return (
    <View aria-live="polite" style={styles.container}>
      <IconDisc icon={icon} size={88} isWarning={isWarning} />
      <View style={styles.text}>
        <AppText role="heading" variant="figure" isCentered>
          {title}
        </AppText>
        <AppText variant="row" color="secondary" isCentered>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} variant="primary" isLarge />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 18, paddingHorizontal: 20, paddingVertical: 44 },
  text: { gap: 6 },
});
