import type { UnitSystem } from '@domain/diet/preferences';

interface MeasuredUnitRow {
  id: string;
  plural?: string;
  /** Null for spoons, which both systems use. */
  system: UnitSystem | null;
  baseQty: number;
  /** Singular spellings besides `id`. */
  aliases: string[];
}

/** `baseQty` is in millilitres, by the kitchen convention of a 5 ml teaspoon and a 240 ml cup. */
export const VOLUME_UNIT_ROWS: readonly MeasuredUnitRow[] = [
  {
    id: 'tsp',
    system: null,
    baseQty: 5,
    aliases: ['t', 'ts', 'tspn', 'teasp', 'teaspoon', 'teaspoonful'],
  },
  {
    id: 'dessertspoon',
    plural: 'dessertspoons',
    system: null,
    baseQty: 10,
    aliases: ['dsp', 'dstspn'],
  },
  {
    id: 'tbsp',
    system: null,
    baseQty: 15,
    aliases: [
      'tb',
      'tbs',
      'tbps',
      'tbl',
      'tblsp',
      'tbspn',
      'tblspn',
      'tablespoon',
      'tablespoonful',
    ],
  },
  { id: 'fl oz', system: 'us', baseQty: 30, aliases: ['fluid ounce', 'fluid oz', 'fl ounce'] },
  { id: 'cup', plural: 'cups', system: 'us', baseQty: 240, aliases: ['c', 'cupful'] },
  { id: 'pint', plural: 'pints', system: 'us', baseQty: 480, aliases: ['pt'] },
  { id: 'quart', plural: 'quarts', system: 'us', baseQty: 960, aliases: ['qt'] },
  { id: 'gallon', plural: 'gallons', system: 'us', baseQty: 3840, aliases: ['gal'] },
  { id: 'ml', system: 'metric', baseQty: 1, aliases: ['milliliter', 'millilitre', 'cc'] },
  { id: 'cl', system: 'metric', baseQty: 10, aliases: ['centiliter', 'centilitre'] },
  { id: 'dl', system: 'metric', baseQty: 100, aliases: ['deciliter', 'decilitre'] },
  { id: 'l', system: 'metric', baseQty: 1000, aliases: ['liter', 'litre', 'lt', 'ltr'] },
];

/** `baseQty` is in grams. */
export const WEIGHT_UNIT_ROWS: readonly MeasuredUnitRow[] = [
  { id: 'oz', system: 'us', baseQty: 28.35, aliases: ['ounce'] },
  { id: 'lb', system: 'us', baseQty: 453.6, aliases: ['pound'] },
  { id: 'mg', system: 'metric', baseQty: 0.001, aliases: ['milligram'] },
  { id: 'g', system: 'metric', baseQty: 1, aliases: ['gm', 'gr', 'grm', 'gram', 'gramme'] },
  { id: 'kg', system: 'metric', baseQty: 1000, aliases: ['kilo', 'kilogram', 'kilogramme'] },
];

const CONTAINERS = `bag basket bottle bowl box can canister carton container envelope glass jar jigger
  mug pack package packet pot pouch punnet sachet scoop shot sleeve tin tub tube`;

const PORTIONS = `ball bar batch block branch brick bulb bunch bundle cake chunk clove cube disc ear fillet head
  leaf length link loaf log nest pair part piece pod portion rasher recipe rib ring round serving
  sheet slab slice spear sprig square stalk stem stick strip wedge wheel`;

const SMALL_MEASURES = 'dash dollop drizzle drop glug grind handful knob pinch shake splash twist';

/** Count units that have a size of their own: the "14 oz" of "2 cans (14 oz)" is per can. */
export const CONTAINER_UNIT_IDS: ReadonlySet<string> = new Set(CONTAINERS.split(/\s+/));

export const COUNT_UNIT_IDS = [CONTAINERS, PORTIONS, SMALL_MEASURES].join(' ').split(/\s+/);

export const COUNT_UNIT_ALIASES: Readonly<Record<string, string[]>> = {
  package: ['pkg'],
  packet: ['pkt'],
  piece: ['pc'],
};
