import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { searchGuide } from '@domain/guide/search-guide';
import { useGuideStore } from '@presentation/app/app-context';
import { SectionHeading } from '@presentation/components/section-heading';
import { VirtualList } from '@presentation/components/virtual-list';
import { PAGE_MARGIN, SPACE } from '@presentation/theme/metrics';

import { createAlphabeticalRows, createResultRows, type GuideRow } from './guide-rows';
import { IngredientRow } from './ingredient-row';
import { NoMatchView, type GuideFilterProps } from './no-match-view';

function renderRow({ item }: { item: GuideRow }): ReactElement {
  if (item.kind === 'ingredient') {
    return (
      <IngredientRow ingredient={item.ingredient} isFirst={item.isFirst} isLast={item.isLast} />
    );
  }
  return (
    <View style={styles.heading}>
      <SectionHeading title={item.title} />
    </View>
  );
}

export function GuideResults(filterProps: GuideFilterProps): ReactElement {
  const { query, categoryId } = filterProps;
  const index = useGuideStore((state) => state.index);
  const listRef = useRef<FlashListRef<GuideRow>>(null);
  useScrollToTop(listRef);

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, categoryId]);

  const ingredients = searchGuide(index, query, categoryId);
  if (ingredients.length === 0) return <NoMatchView {...filterProps} />;
  return (
    <VirtualList
      ref={listRef}
      data={query === '' ? createAlphabeticalRows(ingredients) : createResultRows(ingredients)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACE.lg },
  heading: { paddingTop: SPACE.sm + 2, paddingBottom: SPACE.md },
});
