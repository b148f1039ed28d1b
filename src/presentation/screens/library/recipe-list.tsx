import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { filterRecipesByQuery } from '@domain/library/filter-recipes-by-query';
import type { LibraryEntry } from '@domain/library/library-entry';
import { formatCount } from '@domain/text/format-text';
import { Button } from '@presentation/components/button';
import { SearchField } from '@presentation/components/search-field';
import { SectionHeading } from '@presentation/components/section-heading';
import { StateView } from '@presentation/components/state-view';
import { VirtualList } from '@presentation/components/virtual-list';
import { PAGE_MARGIN, SPACE } from '@presentation/theme/metrics';
import { useTheme } from '@presentation/theme/theme';

import { RecipeCard } from './recipe-card';

interface RecipeListProps {
  entries: readonly LibraryEntry[];
  searchLabel: string;
  /** Scrolls above the recipes while nothing is searched. */
  header: ReactElement;
  bottomInset?: number;
}

/** A search field over a list of recipe cards. */
export function RecipeList({
  entries,
  searchLabel,
  header,
  bottomInset = 0,
}: RecipeListProps): ReactElement {
  const { isLargeText } = useTheme();
  const listRef = useRef<FlashListRef<LibraryEntry>>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query).trim();
  const results = filterRecipesByQuery(entries, deferredQuery);
  const isSearching = deferredQuery !== '';

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={searchLabel}
          placeholder={isLargeText ? 'Search' : 'Search titles and ingredients'}
          value={query}
          onChangeText={changeQuery}
        />
      </View>
      {isSearching && results.length === 0 ? (
        <View style={styles.noResults}>
          <StateView
            icon="search-outline"
            title="No recipes found"
            message="Check the spelling, or try a single ingredient."
          >
            <Button label="Browse your recipes" onPress={() => changeQuery('')} />
          </StateView>
        </View>
      ) : (
        <VirtualList
          ref={listRef}
          data={results}
          keyExtractor={({ recipe }) => recipe.id}
          renderItem={({ item }) => <RecipeCard recipe={item.recipe} />}
          ListHeaderComponent={
            <View style={styles.header}>
              {isSearching ? (
                <SectionHeading title={formatCount(results.length, 'result')} />
              ) : (
                header
              )}
            </View>
          }
          contentContainerStyle={{
            paddingHorizontal: PAGE_MARGIN,
            paddingBottom: bottomInset + SPACE.xs,
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACE.md },
  // Stays at the top of the page, where the keyboard does not cover it.
  noResults: { flexShrink: 1 },
  header: { gap: SPACE.md, paddingBottom: SPACE.md },
});
