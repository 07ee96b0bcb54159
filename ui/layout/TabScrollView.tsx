import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { AppThunk } from '../../state/types';
import { CARD_GAP } from '../../theme/metrics';
import { useTabListLayout } from './useTabListLayout';

export function TabScrollView({
  refreshThunk,
  children,
}: PropsWithChildren<{ refreshThunk: AppThunk<Promise<void>> }>): ReactNode {
  const { contentContainerStyle, refreshControl } = useTabListLayout(refreshThunk);
  return (
    <ScrollView
      contentContainerStyle={[contentContainerStyle, styles.content]}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: CARD_GAP } });
