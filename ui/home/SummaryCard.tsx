import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '../primitives/Card';
import { CardHeading, type CardHeadingProps } from '../primitives/CardHeading';
import { Touchable } from '../primitives/Touchable';

/** A tap anywhere follows the heading's link, which is the control for screen readers. */
export function SummaryCard({ children, ...heading }: PropsWithChildren<Required<CardHeadingProps>>): ReactNode {
  return (
    <Touchable accessible={false} role="none" onPress={heading.link.onPress}>
      <Card>
        <CardHeading {...heading} />
        {children}
      </Card>
    </Touchable>
  );
}
