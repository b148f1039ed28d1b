import type { Mention } from '../analysis/recipe-analysis';
import { getKeyBefore } from '../analysis/split-sentences';
import { createPhraseSet } from '../rules/phrase-list';
import { getMentionText } from './resolution';
import { addEdit, type StepChanges } from './step-changes';

const LABEL = /^(?:(?:vegan|vegetarian|plant-based|[a-z]+-free|allergy-friendly) )+/;
/** After any other word, two foods in a row may be a list that lacks a comma. */
const COMPOUND_OPENERS = createPhraseSet('the, some, of, with, over, remaining, reserved, more');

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
  const isCompound = COMPOUND_OPENERS.has(getKeyBefore(sentence, flavor.startIndex));
  if (!isCompound || name !== label + getMentionText(mention)) return name;
  addEdit(changes, { start: flavor.start, end: flavor.start, text: label });
  return name.slice(label.length);
}
