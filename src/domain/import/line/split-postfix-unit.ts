import { findUnit } from '@domain/measurement/units';

const ANY_FOOD = /./;

/**
 * The foods after which a word is a unit. Elsewhere it is part of the name: fish sticks are not
 * sticks of fish, and pork ribs are a cut of their own.
 */
const FOODS_BY_UNIT: Readonly<Record<string, RegExp>> = {
  bulb: /(?:fennel|garlic)$/i,
  clove: /garlic$/i,
  head: /garlic$/i,
  leaf: /gelatine?$/i,
  nest: /noodle$/i,
  rasher: ANY_FOOD,
  rib: /celery$/i,
  sheet: /gelatine?$/i,
  slice: ANY_FOOD,
  sprig: ANY_FOOD,
  stalk: ANY_FOOD,
  stick: /celery$/i,
};

/** Splits the unit from the end of a counted name: "garlic cloves", "thyme sprigs". */
export function splitPostfixUnit(name: string): { name: string; unit: string } | null {
  const spaceIndex = name.lastIndexOf(' ');
  const unit = spaceIndex > 0 ? findUnit(name.slice(spaceIndex + 1)) : null;
  const food = name.slice(0, spaceIndex);
  return unit && FOODS_BY_UNIT[unit.id]?.test(food) ? { name: food, unit: unit.id } : null;
}
