import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconDisc } from './IconDisc';
import type { IconName } from './icons';
import { TitledText } from './TextBlocks';
import { useTextWidth } from './useTextWidth';

const MIN_TEXT_WIDTH = 150;

export interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
  isWarning?: boolean;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy'>;
}

export function NoticeCard({ icon, title, message, isWarning, action }: NoticeProps): ReactNode {
  const flexBasis = useTextWidth(MIN_TEXT_WIDTH);
  return (
    <Card aria-live="polite" style={styles.card}>
      <IconDisc icon={icon} size={44} isWarning={isWarning} />
      <View style={[styles.text, { flexBasis }]}>
        <TitledText title={title} detail={message} />
      </View>
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // The text takes the spare width, unless the action has wrapped onto a line of its own.
  text: { flexGrow: 1000, flexShrink: 1 },
  action: { flexGrow: 1 },
});
