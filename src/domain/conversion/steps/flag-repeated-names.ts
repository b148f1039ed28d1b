import { getItemStart, type ListItem } from './list-items';
import { getMentionText } from './resolution';
import type { StepChanges } from './step-changes';

/** The words that set one food against another. */
const CONTRAST_SEPARATOR = /^ (?:for|instead of|in place of|rather than|with) (?:the )?$/i;

function isRepeatedContrast(first: ListItem, second: ListItem): boolean {
  if (first.name !== second.name) return false;
  const { stepText } = first.mention.sentence;
  return (
    getMentionText(first.mention) !== getMentionText(second.mention) &&
    CONTRAST_SEPARATOR.test(stepText.slice(first.mention.end, getItemStart(second.mention)))
  );
}

/** Flags two contrasted foods that get one name: "use cake flour instead of bread flour". */
export function flagRepeatedNames(items: readonly ListItem[], changes: StepChanges): void {
  items.forEach((item, itemIndex) => {
    const previous = items[itemIndex - 1];
    if (!previous || !isRepeatedContrast(previous, item)) return;
    const sourceText = item.mention.sentence.stepText.slice(
      previous.mention.start,
      item.mention.end,
    );
    changes.flags.push(
      `The original says “${sourceText}”. Both are now ${item.name}, so treat them as one.`,
    );
  });
}
