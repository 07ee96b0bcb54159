import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { sourceStrings } from '../../core/i18n/aboutStrings';
import { StackScreen } from '../layout/StackScreen';
import { ListCard } from '../primitives/Card';
import { Icon } from '../primitives/Icon';
import { ListRow } from '../primitives/ListRow';

export function SourcesScreen(): ReactNode {
  const { title: screenTitle, ...sources } = sourceStrings;
  return (
    <StackScreen title={screenTitle}>
      <ListCard>
        {Object.values(sources).map(({ title, message, url }) => (
          <ListRow key={url} role="link" title={title} detail={message} onPress={() => void Linking.openURL(url)}>
            <Icon name="link" size={17} weight="bold" />
          </ListRow>
        ))}
      </ListCard>
    </StackScreen>
  );
}
