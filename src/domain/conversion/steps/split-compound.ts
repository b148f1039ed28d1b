import { isMixtureName } from '../analysis/mention-syntax';
import type { Mention } from '../analysis/recipe-analysis';
import { addEdit, type StepChanges } from './step-changes';

/** The hyphens that tie a word which is no food to the mention after it: "hot-milk". */
const HYPHENS_BEFORE = /(?:-and|(?<=\b(?:hot|warm|cold|melted|cooked)))-$/i;

/** A slash offers a choice, unless the two foods name a mixture. */
function isCompound(first: Mention, second: Mention): boolean {
  if (second.start !== first.end + 1) return false;
  const joiner = first.sentence.stepText.charAt(first.end);
  return joiner === '-' || (joiner === '/' && isMixtureName(second));
}

/** Keeps "egg-milk mixture" from becoming "flax mixture and soy milk mixture". */
export function shortenCompoundName(mention: Mention, name: string): string {
  const isInMixtureName = mention.sentence.mentions.some(
    (other) => isCompound(mention, other) && isMixtureName(other),
  );
  return isInMixtureName ? name.replace(/ mixture$/, '') : name;
}

/** Turns "flour-and-butter" into "flour and vegan butter". */
function removeHyphensBefore({ sentence, start }: Mention, changes: StepChanges): void {
  if (sentence.stepText.charAt(start - 1) !== '-') return;
  const match = HYPHENS_BEFORE.exec(sentence.stepText.slice(0, start));
  if (!match) return;
  const text = match[0].replace(/-/g, ' ');
  addEdit(changes, { start: match.index, end: start, text, isMinor: true });
}

/** Turns "flour-butter mixture" into "flour and vegan butter mixture". */
export function splitCompound(mention: Mention, changes: StepChanges): void {
  const { sentence, end } = mention;
  removeHyphensBefore(mention, changes);
  if (sentence.stepText.startsWith('-mixture', end))
    addEdit(changes, { start: end, end: end + 1, text: ' ', isMinor: true });
  for (const other of sentence.mentions) {
    if (!isCompound(other, mention) && !isCompound(mention, other)) continue;
    const start = Math.min(mention.end, other.end);
    addEdit(changes, { start, end: start + 1, text: ' and ', isMinor: true });
  }
}
