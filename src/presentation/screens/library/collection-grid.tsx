import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Collection } from '@domain/library/collections';
import { formatCount } from '@domain/text/format-text';
import { AppText } from '@presentation/components/app-text';
import { Card } from '@presentation/components/card';
import { Icon, type IconName } from '@presentation/components/icon';
import { Touchable } from '@presentation/components/touchable';
import { SPACE } from '@presentation/theme/metrics';
import { useTheme } from '@presentation/theme/theme';

const COLLECTION_ICONS: Record<Collection['kind'], IconName> = {
  all: 'albums',
  folder: 'folder',
  unfiled: 'file-tray',
};

export function CollectionGrid({
  collections,
}: {
  collections: readonly Collection[];
}): ReactElement {
  return (
    <View style={styles.grid}>
      {collections.map((collection) => (
        <CollectionTile key={collection.folderId ?? collection.kind} collection={collection} />
      ))}
    </View>
  );
}

function CollectionTile({ collection }: { collection: Collection }): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { kind, folderId, name, entries } = collection;
  const countText = formatCount(entries.length, 'recipe');
  return (
    <Touchable
      aria-label={`${name}, ${countText}`}
      onPress={() => navigation.navigate('Folder', { kind, folderId })}
      style={[styles.cell, isLargeText && styles.wideCell]}
    >
      <Card style={styles.tile}>
        <Icon name={COLLECTION_ICONS[kind]} color="primary" />
        <View style={styles.text}>
          <AppText weight="bold" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="muted">
            {countText}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { width: '50%', padding: SPACE.xs },
  wideCell: { width: '100%' },
  tile: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: SPACE.md },
  text: { flex: 1 },
});
