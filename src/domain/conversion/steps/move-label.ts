import type { Mention } from '../analysis/recipe-analysis';
import { getKeyBefore } from '../analysis/split-sentences';
import { getMentionText } from './resolution';
import { addEdit, type StepChanges } from './step-changes';

const LABEL = /^(?:(?:vegan|vegetarian|plant-based|[a-z]+-free|allergy-friendly) )+/;
/** The words after which two foods in a row are one name: "with lemon butter". */
const NAME_OPENERS = new Set(['the', 'with', 'over', 'onto', 'atop', 'of']);

/** True where two foods in a row may be a list that lacks a comma: "add sugar butter and eggs". */
function isInLooseList(flavor: Mention, { sentence, endIndex }: Mention): boolean {
  const previousKey = getKeyBefore(sentence, flavor.descriptorIndex);
  if (previousKey === '') return true;
  const nextToken = sentence.tokens[endIndex];
  return (
    !NAME_OPENERS.has(previousKey) && (nextToken?.key === 'and' || nextToken?.punctuation === ',')
  );
}

/**
 * Turns "the lemon vegan butter" into "the vegan lemon butter". Returns the part of `name` that is
 * left to take the mention's place.
 */
export function moveLabel(mention: Mention, name: string, changes: StepChanges): string {
  const { sentence, startIndex } = mention;
  const flavor = sentence.mentions.find(({ endIndex }) => endIndex === startIndex);
  if (
    !flavor ||
    flavor.match?.tags.length !== 0 ||
    sentence.stepText.slice(flavor.end, mention.start) !== ' '
  )
    return name;
  const label = LABEL.exec(name)?.[0] ?? '';
  if (name !== label + getMentionText(mention) || isInLooseList(flavor, mention)) return name;
  addEdit(changes, { start: flavor.start, end: flavor.start, text: label });
  return name.slice(label.length);
}
