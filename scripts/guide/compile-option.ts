import { subtractTags } from '@domain/guide/food-span';
import type {
  Food,
  OptionComponent,
  StepRule,
  SubstitutionOption,
} from '@domain/guide/guide-schema';
import { getPhraseKey, tokenizeText } from '@domain/guide/tokenize';
import { formatMeasurement } from '@domain/measurement/format-measurement';
import { readQuantity } from '@domain/measurement/parse-quantity';
import { convertToSystem } from '@domain/measurement/round-amount';
import { readUnit, type Unit } from '@domain/measurement/units';

import type { FoodTable } from './compile-foods';
import type { IngredientSource, OptionSource } from './ingredient-source-schema';

interface ParsedAmount {
  qty: number;
  unit: Unit | null;
  /** The text after the amount. */
  name: string;
}

type ParsedComponent = ParsedAmount & { food: Food };

/** The verb set that the short form of a step rule always accepts. */
const ORDINARY_VERB_SET = 'ordinary';

function getTerm(name: string): string {
  return name.replace(/,.*/, '').trim();
}

function findFood(name: string, table: FoodTable): Food | undefined {
  return table.foodsByTermKey.get(getPhraseKey(getTerm(name)));
}

/** Parses "QUANTITY [UNIT] [NAME]". A unit word that starts a term is no unit: "2 cloves". */
function parseAmount(text: string, table: FoodTable): ParsedAmount | null {
  const match = readQuantity(text, 0);
  if (!match || match.quantity.qtyMax !== null) return null;
  const remainder = text.slice(match.end).trim();
  const unitMatch = findFood(remainder, table) ? null : readUnit(remainder, 0);
  const name = remainder.slice(unitMatch?.end).trim();
  return { qty: match.quantity.qty, unit: unitMatch?.unit ?? null, name };
}

function parseBasis(text: string): SubstitutionOption['basis'] | null {
  const amount = parseAmount(text, { foods: [], foodsByTermKey: new Map() });
  return amount?.name === '' ? { qty: amount.qty, unit: amount.unit?.id ?? null } : null;
}

function createComponent(
  { qty, unit, name, food }: ParsedComponent,
  basisQty: number,
): OptionComponent {
  const amount = { qty, qtyMax: null, unit: unit?.id ?? null };
  const gramsPerCup = food.isLiquid ? null : (food.gramsPerCup ?? null);
  return {
    name,
    term: getTerm(name),
    foodId: food.id,
    ratio: qty / basisQty,
    unit: amount.unit,
    unitKind: unit?.kind ?? 'count',
    usAmount: formatMeasurement(convertToSystem(amount, 'us', gramsPerCup)),
    metricAmount: formatMeasurement(convertToSystem(amount, 'metric', gramsPerCup)),
  };
}

function createShortRule(verbSets: readonly string[], rewrite: string): StepRule {
  return {
    verbSets: [...new Set([ORDINARY_VERB_SET, ...verbSets])],
    matchVerb: [],
    rewrite,
    timeDeltaMin: null,
    addPrepStep: null,
  };
}

/** A rule uses a component when it has a word of that component's term and of no other's. */
function listUnusedTerms(rule: StepRule, terms: readonly string[]): string[] {
  const listKeys = (text: string): string[] => tokenizeText(text).map((token) => token.key);
  const ruleKeys = listKeys(`${rule.rewrite} ${rule.addPrepStep ?? ''}`);
  return terms.filter((term) => {
    const otherKeys = terms.filter((other) => other !== term).flatMap(listKeys);
    const ownKeys = listKeys(term).filter((key) => !otherKeys.includes(key));
    return !(ownKeys.length > 0 ? ownKeys : listKeys(term)).some((key) => ruleKeys.includes(key));
  });
}

/** Returns null when the basis or a component cannot be read. */
export function compileOption(
  source: OptionSource,
  ingredient: IngredientSource,
  table: FoodTable,
  reportMessage: (message: string) => void,
): SubstitutionOption | null {
  const { basis: basisText = ingredient.basis, verbSets, rewrite, ...fields } = source;
  const basis = parseBasis(basisText);
  if (!basis) reportMessage(`basis "${basisText}" is not QUANTITY [UNIT]`);
  const components = source.components.flatMap((text) => {
    const amount = parseAmount(text, table);
    const food = amount && findFood(amount.name, table);
    if (!amount) reportMessage(`component "${text}" does not start with a single quantity`);
    else if (!food) reportMessage(`component "${getTerm(amount.name)}" has no entry in foods`);
    return food ? [{ ...amount, food }] : [];
  });
  if (!basis || components.length < source.components.length) return null;

  const terms = components.map((component) => getTerm(component.name));
  const stepRules = source.stepRules ?? [
    createShortRule(verbSets ?? ingredient.verbSets, rewrite ?? terms[0] ?? ''),
  ];
  if (source.convertible && terms.length > 1) {
    new Set(stepRules.flatMap((rule) => listUnusedTerms(rule, terms))).forEach((term) =>
      reportMessage(`a step rule has component "${term}" in neither rewrite nor addPrepStep`),
    );
  }
  const tags = components.flatMap(({ food }) => food.tags);
  const possibleTags = components.flatMap(({ food }) => food.possibleTags);
  return {
    ...fields,
    ingredientId: ingredient.id,
    basis,
    components: components.map((component) => createComponent(component, basis.qty)),
    unsafeFor: subtractTags(tags, []),
    possibleTags: subtractTags(possibleTags, tags),
    stepRules,
  };
}
