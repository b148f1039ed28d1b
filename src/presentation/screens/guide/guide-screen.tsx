import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideStore } from '@presentation/app/app-context';
import { TabHeader } from '@presentation/components/header';
import { Screen } from '@presentation/components/screen';
import { SearchField } from '@presentation/components/search-field';
import { PAGE_MARGIN, SPACE } from '@presentation/theme/metrics';

import { DefaultPreferencesChip } from './default-preferences-chip';
import { FilterChips } from './filter-chips';
import { GuideResults } from './guide-results';

export function GuideScreen(): ReactElement {
  const categories = useGuideStore((state) => state.index.guide.categories);
  const [query, setQuery] = useState('');
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query).trim();
  return (
    <Screen isTab shouldAvoidKeyboard>
      <TabHeader title="Guide">
        <DefaultPreferencesChip />
      </TabHeader>
      <View style={styles.filters}>
        <SearchField
          label="Search the guide"
          placeholder="What are you out of?"
          value={query}
          onChangeText={setQuery}
        />
        <FilterChips
          label="Category"
          unfilteredLabel="All"
          filters={categories.map(({ id, name, emoji }) => ({ id, label: name, emoji }))}
          selectedId={categoryId}
          onSelect={setCategoryId}
        />
      </View>
      <GuideResults
        query={deferredQuery}
        categoryId={categoryId}
        onClearQuery={() => setQuery('')}
        onClearCategory={() => setCategoryId(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACE.sm, paddingHorizontal: PAGE_MARGIN, paddingBottom: 2 },
});
