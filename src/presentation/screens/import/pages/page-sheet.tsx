import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, ButtonRow } from '@presentation/components/button';
import { Card } from '@presentation/components/card';
import { Sheet } from '@presentation/components/sheet/sheet';

import { PageImage } from './page-image';

const PREVIEW_HEIGHT_RATIO = 0.46;

interface PageSheetProps {
  isVisible: boolean;
  uri: string;
  imageUris: readonly string[];
  onMove: (uri: string, targetIndex: number) => void;
  onRetake: ((pageIndex: number) => void) | undefined;
  onClose: () => void;
}

export function PageSheet({
  isVisible,
  uri,
  imageUris,
  onMove,
  onRetake,
  onClose,
}: PageSheetProps): ReactElement {
  const previewHeight = useWindowDimensions().height * PREVIEW_HEIGHT_RATIO;
  const pageIndex = imageUris.indexOf(uri);
  const pageCount = imageUris.length;
  return (
    <Sheet isVisible={isVisible} title={`Page ${pageIndex + 1} of ${pageCount}`} onClose={onClose}>
      <Card isPadded={false} style={{ height: previewHeight }}>
        <PageImage uri={uri} resizeMode="contain" />
      </Card>
      {pageCount > 1 && (
        <ButtonRow>
          <Button
            label="Move earlier"
            variant="secondary"
            isDisabled={pageIndex === 0}
            onPress={() => onMove(uri, pageIndex - 1)}
          />
          <Button
            label="Move later"
            variant="secondary"
            isDisabled={pageIndex === pageCount - 1}
            onPress={() => onMove(uri, pageIndex + 1)}
          />
        </ButtonRow>
      )}
      {onRetake && (
        <Button
          label="Retake"
          icon="camera-outline"
          variant="secondary"
          onPress={() => onRetake(pageIndex)}
        />
      )}
    </Sheet>
  );
}
