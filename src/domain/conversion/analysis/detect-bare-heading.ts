import type { CompiledRules } from '../rules/compile-rules';
import { isFunctionWord } from '../rules/function-words';
import { isBulkLine } from './detect-bought-product';
import type { AnalyzedLine } from './recipe-analysis';

const MAX_WORD_COUNT = 3;
const MIN_MEASURED_LINE_COUNT = 2;
const MAX_PART_LINE_COUNT = 20;
const CAPITALIZED_WORDS = /^[A-Z][A-Za-z ]*$/;

/** True for a few capitalized words without a quantity that name a part of a dish. */
function isHeadingCandidate({ line, tokens }: AnalyzedLine, rules: CompiledRules): boolean {
  if (line.qty !== null || tokens.length > MAX_WORD_COUNT) return false;
  const { partHeadings, boughtCues } = rules.vocabulary;
  const nounKey = tokens.at(-1)?.key ?? '';
  return (
    (partHeadings.has(nounKey) || partHeadings.has(`${tokens.at(-2)?.key} ${nounKey}`)) &&
    CAPITALIZED_WORDS.test(line.raw) &&
    !tokens.some(({ key }) => isFunctionWord(key) || boughtCues.has(key))
  );
}

/** True for a line such as "Meringue" when the measured lines under it have all of its tags. */
export function isBareHeading(
  source: AnalyzedLine,
  groupLines: readonly AnalyzedLine[],
  rules: CompiledRules,
): boolean {
  if (!isHeadingCandidate(source, rules)) return false;
  const lineIndex = groupLines.indexOf(source);
  const laterLines = groupLines.slice(lineIndex + 1, lineIndex + 1 + MAX_PART_LINE_COUNT);
  const nextHeadingIndex = laterLines.findIndex(
    (line, index) => isHeadingCandidate(line, rules) && !!laterLines[index + 1]?.line.qty,
  );
  // A list that opens with "Pastry dough" and has no other heading refers to another recipe.
  if (lineIndex === 0 && nextHeadingIndex === -1 && source.tokens.length > 1) return false;
  const partLines = nextHeadingIndex === -1 ? laterLines : laterLines.slice(0, nextHeadingIndex);
  const measuredLines = partLines.filter(({ line }) => line.qty !== null);
  const partTags = measuredLines
    .filter(isBulkLine)
    .flatMap(({ scan }) => scan.mainMatch?.tags ?? []);
  const tags = source.scan.matches.flatMap((match) => match.tags);
  return (
    measuredLines.length >= MIN_MEASURED_LINE_COUNT &&
    measuredLines[0] === partLines[0] &&
    tags.length > 0 &&
    tags.every((tag) => partTags.includes(tag))
  );
}
