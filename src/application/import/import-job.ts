import type { ImportedRecipe } from '@domain/import/imported-recipe';
import type { ShareRoute } from '@domain/import/share/route-share';
import type { Result } from '@domain/result';

/** A link, a text or images, whether typed, captured, picked or shared. */
export type ImportSource = ShareRoute;

export type ImportStage =
  'fetching-page' | 'reading-images' | 'finding-recipe' | 'checking-lines' | 'done';

export interface ImportProgress {
  stage: ImportStage;
  /** The image being read, during the 'reading-images' stage. */
  imageIndex?: number;
}

export interface ImportJob {
  signal: AbortSignal;
  onProgress: (progress: ImportProgress) => void;
}

export type ImportFailure =
  | 'offline'
  | 'unreadable-site'
  | 'too-many-images'
  | 'unreadable-image'
  | 'recognition-failed'
  | 'no-text'
  | 'no-recipe'
  | 'text-too-long';

export type ImportResult<Value = ImportedRecipe> = Result<Value, ImportFailure | 'cancelled'>;

/** Reports `stage` and yields, so that the stage is drawn before synchronous parsing starts. */
export function enterStage(job: ImportJob, stage: ImportStage): Promise<void> {
  job.onProgress({ stage });
  return new Promise((resolve) => setTimeout(resolve, 0));
}
