import type { AppServices } from '@application/services/app-services';
import { createFailure, type Result } from '@domain/result';

export type PickFailure = 'offline' | 'pick-failed';

/** The picker reports a cloud-only photo as any other read error, so connectivity decides. */
export async function pickImages(
  maxCount: number,
  { connectivity, imagePicker }: Pick<AppServices, 'connectivity' | 'imagePicker'>,
): Promise<Result<string[], PickFailure>> {
  const result = await imagePicker.pickImages(maxCount);
  return result.isOk || (await connectivity.isOnline()) ? result : createFailure('offline');
}
