import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { countMissingRecords } from '@application/library/count-missing-records';
import { isCollectionListed } from '@domain/library/collections';
import { formatCount } from '@domain/text/format-text';
import { useLibraryStore } from '@presentation/app/app-context';
import { Button } from '@presentation/components/button';
import { Notice } from '@presentation/components/notice';
import { SectionHeading } from '@presentation/components/section-heading';
import { StateView } from '@presentation/components/state-view';
import { PAGE_MARGIN, SPACE } from '@presentation/theme/metrics';

import { CollectionGrid } from './collection-grid';
import { RecipeList } from './recipe-list';
import { useCollections } from './use-collections';

function UnreadableNotice(): ReactElement | null {
  const unreadableCount = useLibraryStore(countMissingRecords);
  if (unreadableCount === 0) return null;
  return (
    <Notice
      tone="warning"
      message={`${formatCount(unreadableCount, 'saved item')} couldn't be opened. Nothing was deleted. If you have a backup, restore it in Settings.`}
    />
  );
}

export function LibraryContent(): ReactElement {
  const navigation = useNavigation();
  const collections = useCollections().filter(isCollectionListed);
  const allRecipes = collections.find(({ kind }) => kind === 'all');
  const overview = (
    <>
      <UnreadableNotice />
      {collections.length > 0 && <CollectionGrid collections={collections} />}
    </>
  );

  if (allRecipes) {
    return (
      <RecipeList
        entries={allRecipes.entries}
        searchLabel="Search recipes"
        header={
          <>
            {overview}
            <SectionHeading title="Recently saved" />
          </>
        }
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.emptyPage}>
      <View style={styles.overview}>{overview}</View>
      <StateView
        emoji="📖"
        title="No recipes yet — import one."
        message="Recipes you save stay on this phone and open without internet."
      >
        <Button
          label="Import a recipe"
          onPress={() => navigation.navigate('Tabs', { screen: 'Import' })}
        />
      </StateView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  emptyPage: { flexGrow: 1 },
  overview: { gap: SPACE.md, paddingHorizontal: PAGE_MARGIN },
});
