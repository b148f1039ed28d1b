import type { Role } from '@domain/guide/conversion-rules-schema';
import { tokenizeText } from '@domain/guide/tokenize';
import { parseIngredientLine } from '@domain/import/line/parse-ingredient-line';
import { formatMeasurement } from '@domain/measurement/format-measurement';
import type { LineComponent } from '@domain/recipe/recipe-body';
import { listMatches } from '@domain/text/list-matches';

import type { AnalyzedLine } from '../analysis/recipe-analysis';
import { hasRestrictedFood, type ConversionContext } from '../conversion-context';
import type { Preparation } from '../rules/compile-patterns';
import { hasCommonPhrase } from '../rules/phrase-list';
import { listSecondFoods } from './classify-second-food';
import { findExtraMatch, findOwnAmount } from './second-foods';

/** The start of a remark about some other choice, whose words are not this line's preparation. */
const ADVICE = /\b(?:can|could|may|if using|substitute|see|i)\b.*/i;

/** A clause that rules a preparation out, or is about another part: "not melted", "reserved for glazing". */
const NEGATION =
  /\b(?:not|never|no need|don['’]t|instead of|rather than|reserved(?= for))\b[^,;()]*/gi;

const BRACKETED = /\([^()]*\)/g;
const ADDITION = /(?:\bplus|\+) [\d¼-¾][\d¼-¾/. ]*/i;
const BEFORE_LAST_CONNECTOR = /^.*(?=,| (?:with|and|plus|in|\+) )/i;

/** What is left of "plus more for the rolls" when the rolls are restricted. */
const EXTRA_AMOUNT = /^plus (?:more|extra|[\d¼-¾][\d¼-¾/ ]*[a-z]+)/;
/** An extra that is named by its food: "plus parmesan shavings, for serving". */
const NAMED_EXTRA =
  /\bplus (?![\d¼-¾]|(?:more|extra|additional) (?:for|to)\b)[^,;\d]+?,? (?=for |to (?:serve|garnish|decorate))/i;

/** Joins two preparations into one note: "shredded or grated". */
const CONNECTOR = /^ (?:or|and|to) $/i;

/** Returns the parts of `text` that still apply to `replacementName`, in order. */
export function findPreparations(
  text: string,
  replacementName: string,
  rules: readonly Preparation[],
): string[] {
  const keys = new Set(tokenizeText(text).map(({ key }) => key));
  const matches = rules
    .filter(({ keywords }) => keywords.size === 0 || hasCommonPhrase(keywords, keys))
    .flatMap(({ pattern, replacement }) => {
      const patternMatches = listMatches(text, pattern);
      const isRuledOut = patternMatches.length > 0 && replacement?.test(replacementName) === false;
      return isRuledOut ? [] : patternMatches;
    })
    .sort((first, second) => first.index - second.index);
  const preparations: string[] = [];
  let end = 0;
  for (const { 0: preparation, index: start } of matches) {
    if (start < end || replacementName.toLowerCase().includes(preparation.toLowerCase())) continue;
    const gap = text.slice(end, start);
    const previous = CONNECTOR.test(gap) ? preparations.pop() : undefined;
    preparations.push((previous ? previous + gap + preparation : preparation).trim());
    end = start + preparation.length;
  }
  return preparations;
}

/** Returns the permitted notes of a line's `text` that apply to `replacementName`. */
export function listCarriedNotes(
  text: string,
  replacementName: string,
  context: ConversionContext,
): string[] {
  const ownText = text
    .replace(ADVICE, '')
    .replace(NEGATION, '')
    .replace(context.rules.omittedNotePattern, '');
  const notes = findPreparations(ownText, replacementName, context.rules.preparations.line)
    .map((note) => note.replace(/[A-Z]{2,}|[A-Z](?=[a-z])/g, (capitals) => capitals.toLowerCase()))
    .flatMap((note) =>
      hasRestrictedFood(note, context) ? (EXTRA_AMOUNT.exec(note)?.[0] ?? []) : note,
    );
  return [...new Set(notes)];
}

/** Returns the line's name and note. Advice in brackets ends with them: "butter (see note), melted". */
function getDescription({ line }: AnalyzedLine): string {
  const raw = line.raw.replace(BRACKETED, (text) =>
    ADVICE.test(text) ? `${text.replace(ADVICE, '')})` : text,
  );
  const { name, note } = raw === line.raw ? line : parseIngredientLine(raw);
  return `${name}, ${note ?? ''}`.replace(NAMED_EXTRA, 'plus more ');
}

/** What follows "butter, melted with" is about the other food, which has its own component. */
export function removeAddedFoods(
  text: string,
  source: AnalyzedLine,
  context: ConversionContext,
): string {
  const [match] = listSecondFoods('added', source, context);
  const [textBefore = text] = match
    ? text.split(source.line.raw.slice(match.start, match.end))
    : [];
  return textBefore === text ? text : (BEFORE_LAST_CONNECTOR.exec(textBefore)?.[0] ?? '');
}

function appendNotes(name: string, text: string, context: ConversionContext): string {
  const { cutPattern } = context.rules;
  const uncutName = name.replace(cutPattern, '');
  if (uncutName !== name) {
    const notes = listCarriedNotes(text, uncutName, context);
    if (notes.some((note) => cutPattern.test(note))) return [uncutName, ...notes].join(', ');
  }
  return [name, ...listCarriedNotes(text, name, context)].join(', ');
}

/** The notes of an extra amount, which the total includes, keep that amount: "2 tbsp of it melted". */
function appendLineNotes(name: string, source: AnalyzedLine, context: ConversionContext): string {
  const text = removeAddedFoods(getDescription(source), source, context);
  const extraMatch = findExtraMatch(source);
  const extraAmount = extraMatch && findOwnAmount(extraMatch, source);
  if (!extraAmount) return appendNotes(name, text, context);
  const [mainText = '', extraText = ''] = text.split(ADDITION);
  const extraNotes = listCarriedNotes(extraText, name, context).join(', ');
  const extraPart = extraNotes && `, ${formatMeasurement(extraAmount)} of it ${extraNotes}`;
  return appendNotes(name, mainText, context) + extraPart;
}

/**
 * Adds the author's notes that still apply ("softened", "divided") to a replacement.
 */
export function carryNotes(
  component: LineComponent,
  { source, role }: { source: AnalyzedLine; role: Role | null },
  context: ConversionContext,
): LineComponent {
  const roleNote = context.index.guide.conversion.roleNotes.find(
    ({ roles, replacement }) =>
      roles.includes(role?.id ?? '') && new RegExp(replacement, 'i').test(component.name),
  );
  const name = roleNote ? `${component.name}, ${roleNote.note}` : component.name;
  return { ...component, name: appendLineNotes(name, source, context) };
}
