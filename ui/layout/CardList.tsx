import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../theme/metrics';
import { CardSegment } from '../primitives/Card';

export interface CardListLayout extends Pick<FlashListProps<unknown>, 'contentContainerStyle' | 'refreshControl'> {
  header: ReactNode;
  footer?: ReactNode;
}

interface CardListProps<Item> extends CardListLayout {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactNode;
}

/** A virtualised list whose rows form one card. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
  ...listProps
}: CardListProps<Item>): ReactNode {
  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item, index)}
        </CardSegment>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      // Rows are re-ranked in place, so the list must not scroll to follow one.
      maintainVisibleContentPosition={{ disabled: true }}
      nestedScrollEnabled
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  footer: { gap: CARD_GAP, paddingTop: CARD_GAP },
});
