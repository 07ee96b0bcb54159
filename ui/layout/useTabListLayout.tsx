import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useAppDispatch } from '../../state/hooks';
import type { AppThunk } from '../../state/types';
import { useColors } from '../../theme/colorScheme';
import { useServices } from '../services';
import type { CardListLayout } from './CardList';
import { useTabInsets } from './useTabInsets';

/** A tab's insets and pull to refresh. The spinner shows for a pull only, never for an automatic refresh. */
export function useTabListLayout(refreshThunk: AppThunk<Promise<void>>): Omit<CardListLayout, 'header'> {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const { haptics } = useServices();
  const { contentStyle } = useTabInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    haptics.playSelection();
    setIsRefreshing(true);
    void dispatch(refreshThunk).finally(() => setIsRefreshing(false));
  }

  return {
    contentContainerStyle: contentStyle,
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        progressViewOffset={contentStyle.paddingTop}
        tintColor={colors.secondary}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}
