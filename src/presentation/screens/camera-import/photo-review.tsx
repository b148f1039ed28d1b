import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@presentation/components/button';
import { BottomBar } from '@presentation/components/screen';
import { PageImage } from '@presentation/screens/import/pages/page-image';

import { PhotoFrame } from './photo-frame';

interface PhotoReviewProps {
  uri: string;
  continueLabel: string;
  onContinue: () => void;
  onRetake: () => void;
  onAdd: (() => void) | undefined;
}

export function PhotoReview({
  uri,
  continueLabel,
  onContinue,
  onRetake,
  onAdd,
}: PhotoReviewProps): ReactElement {
  return (
    <>
      <PhotoFrame hint="Is every line sharp and in view?">
        <PageImage uri={uri} resizeMode="contain" />
      </PhotoFrame>
      <BottomBar>
        <ButtonRow>
          <Button label="Retake" icon="refresh" variant="secondary" onPress={onRetake} />
          {onAdd && <Button label="Add page" icon="add" variant="secondary" onPress={onAdd} />}
        </ButtonRow>
        <Button label={continueLabel} onPress={onContinue} />
      </BottomBar>
    </>
  );
}
