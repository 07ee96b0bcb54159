import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook } from '../../theme/colorScheme';
import { CARD_PADDING, CARD_RADIUS, CARD_SHADOW } from '../../theme/metrics';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padded, style]} {...viewProps} />;
}

/** A card whose content reaches its rounded edges. */
export function UnpaddedCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      <View style={[styles.segment, styles.firstSegment, styles.lastSegment]}>{children}</View>
    </View>
  );
}

function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

export function DividedList({ children }: PropsWithChildren): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}

export function ListCard({ children }: PropsWithChildren): ReactNode {
  return (
    <UnpaddedCard>
      <DividedList>{children}</DividedList>
    </UnpaddedCard>
  );
}

/** One row of a card in a virtualised list. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  surface: { backgroundColor: colors.card, borderRadius: CARD_RADIUS, boxShadow: CARD_SHADOW },
  padded: { padding: CARD_PADDING, gap: 12 },
  segment: { backgroundColor: colors.card, overflow: 'hidden' },
  firstSegment: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  lastSegment: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
  divider: { height: 1, marginHorizontal: CARD_PADDING, backgroundColor: colors.divider },
}));
