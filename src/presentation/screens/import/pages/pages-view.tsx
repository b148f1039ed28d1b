import type { ReactElement } from 'react';

import { MAX_IMAGE_COUNT } from '@application/import/import-images';
import { useServices } from '@presentation/app/app-context';
import { AppText } from '@presentation/components/app-text';
import { Button } from '@presentation/components/button';
import { Notice } from '@presentation/components/notice';
import { BottomBar, ScreenContent } from '@presentation/components/screen';
import { SectionHeading } from '@presentation/components/section-heading';
import { useSheetState } from '@presentation/components/sheet/use-sheet-state';

import { PageGrid } from './page-grid';
import { PageSheet } from './page-sheet';

interface PagesViewProps {
  imageUris: readonly string[];
  failureMessage: string | null;
  onChange: (imageUris: string[]) => void;
  onRead: () => void;
  onAdd?: () => void;
  onRetake?: (pageIndex: number) => void;
  /** True while more images are being loaded. */
  isBusy?: boolean;
}

/** The images of one recipe, to check, reorder and remove before they are read. */
export function PagesView({
  imageUris,
  failureMessage,
  onChange,
  onRead,
  onAdd,
  onRetake,
  isBusy = false,
}: PagesViewProps): ReactElement {
  const { haptics } = useServices();
  const sheet = useSheetState<string>();
  const canAddPage = imageUris.length < MAX_IMAGE_COUNT && !isBusy;

  function listOtherUris(uri: string): string[] {
    return imageUris.filter((otherUri) => otherUri !== uri);
  }

  function movePage(uri: string, targetIndex: number): void {
    const otherUris = listOtherUris(uri);
    haptics.playSelection();
    onChange([...otherUris.slice(0, targetIndex), uri, ...otherUris.slice(targetIndex)]);
  }

  return (
    <>
      <ScreenContent style={{ pointerEvents: isBusy ? 'none' : 'auto' }}>
        <SectionHeading title={`Pages · ${imageUris.length}`} />
        <AppText variant="compact" color="muted">
          {imageUris.length > 1
            ? "They're read in this order, as one recipe. Tap a page to check or move it."
            : "It's read on this phone and never uploaded. Tap the page to check it."}
        </AppText>
        <PageGrid
          imageUris={imageUris}
          onOpen={sheet.open}
          onRemove={(uri) => onChange(listOtherUris(uri))}
          onAdd={canAddPage ? onAdd : undefined}
        />
      </ScreenContent>
      <BottomBar>
        {failureMessage !== null && <Notice tone="danger" message={failureMessage} />}
        <Button label="Read recipe" isBusy={isBusy} onPress={onRead} />
      </BottomBar>
      {sheet.subject !== null && (
        <PageSheet
          isVisible={sheet.isVisible}
          uri={sheet.subject}
          imageUris={imageUris}
          onMove={movePage}
          onRetake={onRetake}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
