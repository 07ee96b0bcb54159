import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Row } from './Row';
import { Touchable } from './Touchable';

export interface CardHeadingProps {
  icon: IconName;
  label: string;
  link?: { label: string; onPress: () => void };
}

export function CardHeading({ icon, label, link }: CardHeadingProps): ReactNode {
  return (
    <Row gap={7}>
      <Icon name={icon} size={17} color="secondary" />
      <AppText role="heading" variant="label" color="secondary" style={styles.label}>
        {label}
      </AppText>
      {link && (
        <Touchable onPress={link.onPress} style={styles.link}>
          <AppText variant="rowMedium" color="accent">
            {link.label}
          </AppText>
          <Icon name="caretRight" size={14} weight="bold" />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  link: { minHeight: TOUCH_TARGET, marginVertical: -12, flexDirection: 'row', alignItems: 'center', gap: 3 },
});
