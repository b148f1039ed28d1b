import { APPROXIMATOR, buildAlternation } from '../line/word-patterns';
import type { TextLine } from './split-text-lines';

// `NUMBER_PATTERN` would be repeated several times in `METADATA` and make it slow to compile.
const COUNT_WORD = buildAlternation(`
  one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, [a-z]{3,5}teen, twenty,
  thirty, forty, fifty, half
`);
const COUNT_NUMBER = String.raw`(?:(?:\d{1,4}[ .,/]?){0,2}[\d¼-¾⅐-⅞]|${COUNT_WORD}\b)`;
const COUNT = `(?:${APPROXIMATOR} |~ ?)?${COUNT_NUMBER}(?: ?(?:[-–]|to|or) ?${COUNT_NUMBER})?`;
const DURATION_NUMBER = `(?:${APPROXIMATOR} |~ ?)?[\\d¼-¾][\\d¼-¾ ./–-]*(?:(?:to|or) \\d+)?`;
const DURATION = `(?:${DURATION_NUMBER} ?(?:h|hrs?|hours?|m|mins?|minutes?|days?)\\b\\.? ?){1,2}`;
const PHASE = buildAlternation(`
  prep(?:aration|[.])?, cook(?:ing)?, bak(?:e|ing), total, active, rest(?:ing)?, wait(?:ing)?,
  chill(?:ing)?
`);
const TIME = `(?:[a-z.-]+ )?time ?:|${PHASE} time\\b|ready in ${DURATION}|(?:prep|total):? ${DURATION}|(?:${PHASE}: )?${DURATION}(?:$|[(|·,+]|plus|total)`;

const YIELD_LABEL = buildAlternation(
  'serves, servings, serving(?=:? \\d+$), makes, yields?, portions, feeds',
);
const YIELD = `${YIELD_LABEL}(?: ?[:=] ?| )${COUNT}|${COUNT} (?:servings?|portions|people|persons)(?= ?(?:$|[|·,.)]|\\([^()]*\\)$))`;

const SOURCE_LABEL = buildAlternation(
  'source, url, link, (?:recipe |adapted |taken )?from, original(?: recipe)?, via, based on',
);
const OTHER_LABEL = buildAlternation(`
  tags?, author, by, date, category, categories, course, cuisine, difficulty, keywords?, calories,
  rating, layout, serving size
`);
const CREDIT = String.raw`(?:recipe (?:by|from)|adapted from|photo(?:graph)? by) `;
const LONE_TOKEN = String.raw`<?(?:https?://|www\.)\S+$|(?:#\w+ ?)+$|\d+ ?(?:k?cals?|calories)\b`;
/** The labels of a recipe page's controls, which are copied along with the recipe. */
const PAGE_CONTROL = buildAlternation(`
  advertisement, jump to (?:recipe|video), (?:print|pin|save|rate)(?: recipe)?, cook mode.*,
  prevent your screen.*, (?:[\\d/.½]{1,3}x ?){2,4},
  (?:(?:us customary|metric|imperial)[- /|]{0,3}){1,2},
  [\\d,.]+ (?:comments|reviews|ratings|votes|likes|stars), [\\d.]+ from \\d+ votes
`);

const METADATA = new RegExp(
  `^\\(?(?:${TIME}|${YIELD}|(?:${SOURCE_LABEL}|${OTHER_LABEL}) ?:|${CREDIT}|${LONE_TOKEN}|${PAGE_CONTROL}$)`,
  'i',
);
const LONE_YIELD_LABEL = new RegExp(`^${YIELD_LABEL}:?$`, 'i');
const YIELD_TEXT = new RegExp(`\\b(?:${YIELD})(?:(?! ${PHASE}\\b)[^|·,;.()]){0,40}`, 'i');
const SOURCE_LINE = new RegExp(`^\\(?${SOURCE_LABEL}\\b`, 'i');

/** True for a line about the recipe that is not part of it: a time, the yield, a credit, a link. */
export function isMetadata(text: string): boolean {
  return METADATA.test(text);
}

/** True for a label whose value is on the next line. */
export function isLoneYieldLabel(text: string): boolean {
  return LONE_YIELD_LABEL.test(text);
}

export function findYieldText(lines: readonly TextLine[]): string | null {
  const line = lines.find(({ text }) => YIELD_TEXT.test(text));
  return YIELD_TEXT.exec(line?.text ?? '')?.[0].trim() ?? null;
}

/** Finds a link that is labelled as the source, or else the first address that is spelled out. */
export function findSourceUrl(lines: readonly TextLine[]): string | null {
  const labelledLine = lines.find(({ text, url }) => url !== null && SOURCE_LINE.test(text));
  return (
    (labelledLine ?? lines.find(({ text, url }) => url !== null && text.includes(url)))?.url ?? null
  );
}
