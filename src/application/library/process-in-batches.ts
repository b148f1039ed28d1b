import { createSuccess, type Result } from '@domain/result';

/** Validating this many recipes takes about one frame on an interpreter. */
const BATCH_SIZE = 10;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Processes `items` in order until a batch fails. Touches and renders run between batches. */
export async function processInBatches<Item, Reason extends string>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => Result<null, Reason> | Promise<Result<null, Reason>>,
): Promise<Result<null, Reason>> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await yieldToEventLoop();
    const result = await processBatch(items.slice(startIndex, startIndex + BATCH_SIZE));
    if (!result.isOk) return result;
  }
  return createSuccess(null);
}
