import { splitMeasureList } from './take-asides';
import { BRACKETED, buildAlternation, removeOuterBrackets, SIZE_WORD } from './word-patterns';

export interface Description {
  name: string;
  notes: string[];
}

const ADJECTIVE =
  buildAlternation(`${SIZE_WORD} [a-z-]{2,}(?:[^e]ed|less|-free|-in|-on) fresh frozen raw ripe
  firm soft hard cold warm hot cool dry lean thin thick fine coarse whole plain sweet tart mild spicy
  crisp crusty creamy smooth crunchy natural organic good strong light dark red green yellow white
  black brown young tender juicy stale neutral ground very [a-z]+ly and or`);
const ONLY_ADJECTIVES = new RegExp(`^(?:${ADJECTIVE}(?: |$)){1,4}$`, 'i');

const PREPARATION =
  buildAlternation(`chopped minced diced sliced grated shredded crushed crumbled cubed melted
  softened peeled toasted sifted beaten mashed drained rinsed halved quartered trimmed divided dissolved
  mixed soaked thawed juiced zested separated`);
const NOTE_OPENER =
  buildAlternation(`to_(?:taste|serve|garnish|decorate|finish|cover|coat|dust|grease|top|fry)
  for as_(?:needed|required|desired|necessary) if such_as like plus [+] optional preferably at_room
  (?:or|and)_(?:more|less|to_taste|as_needed) cut_(?:in|into) from about (?:[a-z]+ly_)?${PREPARATION}(?=$|[,;]|_(?:and|in|into|with|[(]))`);
const BOUNDARY = new RegExp(
  `${BRACKETED}|,(?!\\d)|[;:]| [-–—]{1,2} |—| (?=${NOTE_OPENER}(?![a-z]))`,
  'gi',
);

const REMARK = new RegExp(`^(?:${NOTE_OPENER}|into|or|room temperature)(?![a-z])`, 'i');

const NOT_A_FOOD = `(?!(?:[a-z]*[^e ]{2}ed|[a-z]+ly|cut|torn|about|more|less|${NOTE_OPENER}|to|as|at|with|any|either|fresh|whole)\\b)`;
const LIST_ITEM = `${NOT_A_FOOD}[^ ,;()]+(?: [^ ,;()]+)?`;
/** The rest of "chicken, beef or vegetable stock", which names stock and not chicken. */
const ALTERNATIVES = new RegExp(`(?:, ${LIST_ITEM}){1,5},? or ${NOT_A_FOOD}[a-z]`, 'iy');
const BRACKETS_OR_TEXT = new RegExp(`(${BRACKETED})|[^(\\[]+|.`, 'g');
const STARTS_WITH_BOUNDARY = new RegExp(`$| ?[(\\[*.]|${BOUNDARY.source}`, 'iy');

function isAt(pattern: RegExp, text: string, index: number): boolean {
  pattern.lastIndex = index;
  return pattern.test(text);
}

function findNameEnd(text: string): number {
  let segmentStart = 0;
  let alternativesEnd = 0;
  for (const { 0: boundary, index } of text.matchAll(BOUNDARY)) {
    const segment = text.slice(segmentStart, index).trim();
    segmentStart = index + boundary.length;
    if (index === 0 || index < alternativesEnd) continue;
    // Brackets inside a name belong to it: "almond (or oat) milk".
    if (/^[([]/.test(boundary) && !isAt(STARTS_WITH_BOUNDARY, text, segmentStart)) continue;
    if (/^[, ]$/.test(boundary) && ONLY_ADJECTIVES.test(segment)) continue;
    if (!isAt(ALTERNATIVES, text, index)) return index;
    alternativesEnd = ALTERNATIVES.lastIndex;
  }
  return text.length;
}

function trimPunctuation(text: string): string {
  return text
    .replace(/^(?:[ ,;:–—-]|\.(?!\d))+/, '')
    .trimEnd()
    .replace(/ ?[,;:]$/, '');
}

/** Turns "(cold), cut up (about 1 cup)" into "cold", "cut up" and "about 1 cup". */
function splitNotes(text: string): string[] {
  return [...text.matchAll(BRACKETS_OR_TEXT)]
    .flatMap(([part, bracketed]) =>
      bracketed
        ? splitNotes(removeOuterBrackets(bracketed))
        : splitMeasureList(trimPunctuation(part)),
    )
    .filter(Boolean);
}

/** Splits the text beside an amount into the food's name and the remarks about it. */
export function splitDescription(description: string): Description {
  const text = trimPunctuation(description);
  const nameEnd = findNameEnd(text);
  return { name: text.slice(0, nameEnd).trim(), notes: splitNotes(text.slice(nameEnd)) };
}

/** True when `text` starts with a remark on a food, such as "finely chopped", and not with a food. */
export function isRemark(text: string): boolean {
  return REMARK.test(text);
}
