import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useImportStore } from '@presentation/app/app-context';
import { ListRow } from '@presentation/components/list-row';
import { IconTile } from '@presentation/components/tile';

import { describeSource } from './job/describe-source';

export function SharedInRow(): ReactElement {
  const navigation = useNavigation();
  const share = useImportStore((state) => state.pendingShare);
  return (
    <ListRow
      title="Shared-in"
      subtitle={share ? `Waiting · ${describeSource(share)}` : 'Sent here from another app'}
      leading={
        share ? (
          <IconTile icon="mail-unread-outline" tone="warning" />
        ) : (
          <IconTile icon="share-outline" />
        )
      }
      onPress={() => navigation.navigate('SharedImport')}
    />
  );
}
