import pluralize from 'pluralize';

import type { UnitSystem } from '@domain/diet/preferences';

import {
  COUNT_UNIT_ALIASES,
  COUNT_UNIT_IDS,
  VOLUME_UNIT_ROWS,
  WEIGHT_UNIT_ROWS,
} from './unit-table';

export interface Unit {
  /** The singular, as users read it. */
  id: string;
  plural: string;
  kind: 'volume' | 'weight' | 'count';
  /** Null for spoons and count units, which both systems use. */
  system: UnitSystem | null;
  /** Millilitres for a volume, grams for a weight, 1 for a count. */
  baseQty: number;
  aliases: string[];
}

export interface UnitMatch {
  unit: Unit;
  /** The index after the unit and its abbreviation's period. */
  end: number;
}

const UNITS: readonly Unit[] = [
  ...VOLUME_UNIT_ROWS.map((row): Unit => ({ kind: 'volume', plural: row.id, ...row })),
  ...WEIGHT_UNIT_ROWS.map((row): Unit => ({ kind: 'weight', plural: row.id, ...row })),
  ...COUNT_UNIT_IDS.map((id): Unit => ({
    id,
    plural: pluralize(id),
    kind: 'count',
    system: null,
    baseQty: 1,
    aliases: COUNT_UNIT_ALIASES[id] ?? [],
  })),
];

const UNIT_WORD =
  /(?:(?:fl\.?|fluid|dessert|table|tea)[ -]?(?=oz|ounce|spoon))?[a-z]+(?:\(e?s\))?(?![a-zà-ÿ'’])\.?/iy;

function getSpellingKey(text: string): string {
  return text.toLowerCase().replace(/\(e?s\)|[\s.-]/g, '');
}

function listSpellings(unit: Unit): string[] {
  const singulars = [unit.id, ...unit.aliases];
  const plurals = singulars.filter((word) => word.length > 1).map((word) => `${word}s`);
  return [...singulars, ...plurals, unit.plural];
}

const UNITS_BY_SPELLING = new Map(
  UNITS.flatMap((unit) => listSpellings(unit).map((word) => [getSpellingKey(word), unit] as const)),
);

/** Finds a unit by its id or any spelling. Case matters only for "T" (tbsp) and "t" (tsp). */
export function findUnit(text: string | null): Unit | null {
  if (text === null) return null;
  const spelling = text === 'T' || text === 'T.' ? 'tbsp' : text;
  return UNITS_BY_SPELLING.get(spelling) ?? UNITS_BY_SPELLING.get(getSpellingKey(spelling)) ?? null;
}

/** Reads the unit that starts exactly at `start`. */
export function readUnit(text: string, start: number): UnitMatch | null {
  UNIT_WORD.lastIndex = start;
  const word = UNIT_WORD.exec(text)?.[0];
  const unit = word === undefined ? null : findUnit(word);
  return unit && { unit, end: UNIT_WORD.lastIndex };
}

export function isMetricUnit(unitId: string | null): boolean {
  return findUnit(unitId)?.system === 'metric';
}

/** A missing or unknown unit counts whole items. */
export function getUnitKind(unitId: string | null): Unit['kind'] {
  return findUnit(unitId)?.kind ?? 'count';
}
