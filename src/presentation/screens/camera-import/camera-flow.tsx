import { useState, type ReactElement } from 'react';

import { MAX_IMAGE_COUNT } from '@application/import/import-images';
import { ProgressView } from '@presentation/screens/import/job/progress-view';
import { useImportJob } from '@presentation/screens/import/job/use-import-job';
import { PagesView } from '@presentation/screens/import/pages/pages-view';
import { usePageImages } from '@presentation/screens/import/pages/use-page-images';

import { PhotoReview } from './photo-review';
import { usePhotoGuard } from './use-photo-guard';
import { Viewfinder } from './viewfinder';

export function CameraFlow(): ReactElement {
  const job = useImportJob('photo');
  const [imageUris, changeImageUris] = usePageImages();
  const [view, setView] = useState<'viewfinder' | 'photo' | 'pages'>('viewfinder');
  /** The page that the next photo adds or replaces. */
  const [pageIndex, setPageIndex] = useState(0);
  const pageCount = imageUris.length;
  const photoUri = imageUris[pageIndex];
  usePhotoGuard(pageCount);

  function openViewfinder(nextPageIndex: number): void {
    job.resetImport();
    setPageIndex(nextPageIndex);
    setView('viewfinder');
  }

  function keepPhoto(uri: string): void {
    changeImageUris([...imageUris.slice(0, pageIndex), uri, ...imageUris.slice(pageIndex + 1)]);
    setView('photo');
  }

  function changePages(nextUris: string[]): void {
    job.resetImport();
    changeImageUris(nextUris);
    if (nextUris.length === 0) openViewfinder(0);
  }

  function readPages(): void {
    setView('pages');
    job.startImport({ kind: 'images', imageUris });
  }

  if (job.runningImport)
    return <ProgressView runningImport={job.runningImport} onCancel={job.resetImport} />;
  if (view === 'viewfinder') {
    return (
      <Viewfinder
        pageIndex={pageIndex}
        imageUris={imageUris}
        onCapture={keepPhoto}
        onShowPages={() => setView('pages')}
      />
    );
  }
  if (view === 'photo' && photoUri !== undefined) {
    return (
      <PhotoReview
        uri={photoUri}
        continueLabel={pageCount === 1 ? 'Read recipe' : `Continue with ${pageCount} pages`}
        onContinue={pageCount === 1 ? readPages : () => setView('pages')}
        onRetake={() => openViewfinder(pageIndex)}
        onAdd={pageCount < MAX_IMAGE_COUNT ? () => openViewfinder(pageCount) : undefined}
      />
    );
  }
  return (
    <PagesView
      imageUris={imageUris}
      failureMessage={job.failureMessage}
      onChange={changePages}
      onAdd={() => openViewfinder(pageCount)}
      onRetake={openViewfinder}
      onRead={readPages}
    />
  );
}
