import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { setPendingShare } from '@application/import/share-flows';
import { useImportStore } from '@presentation/app/app-context';
import { StackHeader } from '@presentation/components/header';
import { IconButton } from '@presentation/components/icon-button';
import { Screen } from '@presentation/components/screen';

import { ShareInstructions } from './share-instructions';
import { useShareContext } from './use-share-context';
import { PendingShare } from './pending-share';

/** `arrivalId` is unique to a share that has just arrived, which is read without another tap. */
type SharedImportScreenProps = StaticScreenProps<{ arrivalId: string } | undefined>;

export function SharedImportScreen({ route }: SharedImportScreenProps): ReactElement {
  const shareContext = useShareContext();
  const share = useImportStore((state) => state.pendingShare);
  return (
    <Screen>
      <StackHeader title="Shared-in">
        {share && (
          <IconButton
            icon="trash-outline"
            label="Discard share"
            onPress={() => setPendingShare(null, shareContext)}
          />
        )}
      </StackHeader>
      {share ? (
        <PendingShare share={share} arrivalId={route.params?.arrivalId} />
      ) : (
        <ShareInstructions />
      )}
    </Screen>
  );
}
