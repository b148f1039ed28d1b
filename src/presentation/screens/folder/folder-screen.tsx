import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Collection } from '@domain/library/collections';
import { findFolder } from '@domain/library/folder';
import { formatCount } from '@domain/text/format-text';
import { useLibraryStore } from '@presentation/app/app-context';
import { Button } from '@presentation/components/button';
import { StackHeader } from '@presentation/components/header';
import { Screen } from '@presentation/components/screen';
import { SectionHeading } from '@presentation/components/section-heading';
import { StateView } from '@presentation/components/state-view';
import { RecipeList } from '@presentation/screens/library/recipe-list';
import { useCollections } from '@presentation/screens/library/use-collections';

import { FolderMenu } from './folder-menu';

const EMPTY_MESSAGES: Record<Collection['kind'], string> = {
  all: 'Every recipe you save shows up here.',
  folder: 'Choose this folder when you save a recipe, or move one here from its menu.',
  unfiled: "Recipes that aren't in a folder show up here.",
};

type FolderScreenProps = StaticScreenProps<Pick<Collection, 'kind' | 'folderId'>>;

export function FolderScreen({ route }: FolderScreenProps): ReactElement {
  const { kind, folderId } = route.params;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const folder = useLibraryStore((state) => findFolder(state.folders, folderId));
  const collection = useCollections().find(
    (item) => item.kind === kind && item.folderId === folderId,
  );
  // The folder has just been deleted, and the screen is closing.
  if (!collection) return <Screen />;

  const { name, entries } = collection;
  return (
    <Screen>
      <StackHeader title={name}>
        {folder && <FolderMenu folder={folder} recipeCount={entries.length} />}
      </StackHeader>
      {entries.length > 0 ? (
        <RecipeList
          entries={entries}
          searchLabel={`Search ${name}`}
          header={<SectionHeading title={formatCount(entries.length, 'recipe')} />}
          bottomInset={insets.bottom}
        />
      ) : (
        <StateView
          icon="folder-open-outline"
          title="Nothing here yet"
          message={EMPTY_MESSAGES[kind]}
        >
          <Button
            label="Import a recipe"
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Import' }))}
          />
        </StateView>
      )}
    </Screen>
  );
}
