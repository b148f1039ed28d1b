import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { receiveShare } from '@application/import/share-flows';
import type { IncomingShare } from '@domain/import/share/route-share';
import { useServices } from '@presentation/app/app-context';
import { closeAllSheets } from '@presentation/components/sheet/open-sheets';
import { showToast } from '@presentation/components/toast';
import { useShareContext } from '@presentation/screens/shared-import/use-share-context';

import { useLeftoverImageCleanup } from './use-leftover-image-cleanup';

/** Opens Shared-in above the current screen for each new share. */
export function IncomingShareHandler(): null {
  const navigation = useNavigation();
  const { ids, incomingShares } = useServices();
  const shareContext = useShareContext();
  useLeftoverImageCleanup();

  const openShare = useEffectEvent(async (share: IncomingShare) => {
    const outcome = receiveShare(share, shareContext);
    if (outcome === 'repeated') showToast('info', "Already shared. It's on the Import tab.");
    if (outcome !== 'accepted') return;
    Keyboard.dismiss();
    await closeAllSheets();
    navigation.navigate('SharedImport', { arrivalId: ids.createId() });
  });

  useEffect(
    () =>
      incomingShares.addListener((share) => {
        if (share.isOk) void openShare(share.value);
        else showToast('error', "That share couldn't be opened. Share a link, text or images.");
      }),
    [incomingShares],
  );

  return null;
}
