import type { ReactNode } from 'react';
import { privacyStrings } from '../../core/i18n/aboutStrings';
import { StackScreen } from '../layout/StackScreen';
import { ListCard } from '../primitives/Card';
import { Explanation } from './Explanation';

export function PrivacyScreen(): ReactNode {
  return (
    <StackScreen title={privacyStrings.title}>
      <ListCard>
        <Explanation icon="lock" {...privacyStrings.account} />
        <Explanation icon="crosshair" {...privacyStrings.location} />
        <Explanation icon="eye" {...privacyStrings.reports} />
        <Explanation icon="bell" {...privacyStrings.alerts} />
        <Explanation icon="camera" {...privacyStrings.photos} />
        <Explanation icon="book" {...privacyStrings.logs} />
        <Explanation icon="trash" {...privacyStrings.clearing} />
      </ListCard>
    </StackScreen>
  );
}
