import * as fc from 'fast-check';

import { EATING_STYLES, getRestrictedTags } from '@domain/diet/preferences';
import { AVOIDABLE_TAGS } from '@domain/diet/tags';
import { getBundledGuideIndex } from '@domain/guide/bundled-guide';
import { findFoods } from '@domain/guide/find-foods';
import { EMPTY_OVERRIDES } from '@domain/recipe/overrides';
import { getLines, recipeBodySchema } from '@domain/recipe/recipe-body';
import {
  convertStep,
  createAvoidPreferences,
  createConversionInput,
  VEGAN,
} from '@test/fixtures/conversion';

import { createConversionContext } from '../conversion-context';
import { convertRecipe } from '../convert-recipe';
import { selectOption } from '../lines/select-option';
import { findPrimaryFood } from '../list-options';
import { setLineOverride } from '../update-overrides';

const index = getBundledGuideIndex();
const PARAMETERS = { seed: 4021, numRuns: 100 };

const food = fc.constantFrom(
  ...index.guide.foods
    .filter((item) => item.ingredientId && item.tags.length > 0)
    .map((item) => item.id),
);
const amount = fc.constantFrom(
  '',
  '0',
  '1',
  '2-3',
  '1/16 tsp',
  '⅓ cup',
  '3 g',
  '2.5 kg',
  '2 (14 oz) cans',
  '1 pinch',
);
const sentence = fc.constantFrom(
  'Add the _.',
  'Melt 2 tbsp of the _ and bake for 40 minutes.',
  'Serve with _.',
  'Mix the _, salt and _.',
);
const recipe = fc.array(fc.record({ food, amount, sentence }), { maxLength: 6 }).map((rows) =>
  createConversionInput({
    lines: rows.map((row) => `${row.amount} ${row.food}`),
    steps: rows.map((row) => row.sentence.replaceAll('_', row.food)),
  }),
);
const preferences = fc.record({
  eatingStyle: fc.constantFrom(...EATING_STYLES),
  avoid: fc.subarray([...AVOIDABLE_TAGS]),
  units: fc.constantFrom('us', 'metric'),
});
const symbols = fc
  .array(
    fc.constantFrom('$&', '$1', '$`', '(', '[', '\\', '*', '{name}', '{replacement}', '{water}'),
    { minLength: 1, maxLength: 4 },
  )
  .map((parts) => parts.join(''));

function assertForAnyConversion(check) {
  fc.assert(
    fc.property(recipe, preferences, (input, chosen) =>
      check(convertRecipe(input, chosen, index, EMPTY_OVERRIDES)),
    ),
    PARAMETERS,
  );
}

function listAllPreferences() {
  const avoidSets = Array.from({ length: 2 ** AVOIDABLE_TAGS.length }, (_, mask) =>
    AVOIDABLE_TAGS.filter((_tag, bit) => mask & (1 << bit)),
  );
  return EATING_STYLES.flatMap((eatingStyle) =>
    avoidSets.map((avoid) => ({ eatingStyle, avoid, units: 'us' })),
  );
}

describe('conversion properties', () => {
  it('chooses no option with a restricted tag under any of the 4,096 preference sets', () => {
    const tagsByOption = new Map(
      [...index.optionsById.values()].map((option) => [
        option,
        option.components.flatMap(({ name }) => findFoods(name, index)).flatMap(({ tags }) => tags),
      ]),
    );
    const allRequirements = index.guide.ingredients
      .filter(({ tags }) => tags.length > 0)
      .map((ingredient) => ({
        ingredient,
        portion: { amounts: [], food: findPrimaryFood(ingredient, index), name: '' },
        role: null,
        techniques: [],
      }));
    // Preference sets that restrict the same tags choose alike.
    const distinctPreferences = new Map(
      listAllPreferences().map((item) => [[...getRestrictedTags(item)].sort().join(), item]),
    );
    const violations = [...distinctPreferences.values()].flatMap((item) => {
      const context = createConversionContext(item, index);
      return allRequirements
        .map((requirements) => selectOption(requirements, context)?.option)
        .filter((option) =>
          tagsByOption.get(option)?.some((tag) => context.restrictedTags.has(tag)),
        );
    });
    expect([...new Set(violations)].map((option) => option.id)).toEqual([]);
  });

  it('changes nothing without restrictions', () => {
    fc.assert(
      fc.property(recipe, (input) => {
        const body = convertRecipe(input, createAvoidPreferences(), index, EMPTY_OVERRIDES);
        expect(getLines(body)).toMatchObject(
          getLines(input).map(({ raw }) => ({ raw, state: 'unchanged', caution: null })),
        );
        expect(body.steps).toMatchObject(
          input.steps.map(({ text }) => ({ text, flag: null, caution: null })),
        );
      }),
      PARAMETERS,
    );
  });

  it('never mutates its input', () => {
    fc.assert(
      fc.property(recipe, preferences, (input, chosen) => {
        const snapshot = JSON.stringify([input, chosen]);
        convertRecipe(input, chosen, index, EMPTY_OVERRIDES);
        expect(JSON.stringify([input, chosen])).toBe(snapshot);
      }),
      PARAMETERS,
    );
  });

  it('gives no amount that is 0 or NaN', () => {
    assertForAnyConversion((body) => {
      const quantities = getLines(body)
        .flatMap((line) => line.components)
        .flatMap(({ qty, qtyMax }) => [qty, qtyMax]);
      expect(quantities.filter((qty) => qty !== null && !(qty > 0))).toEqual([]);
    });
  });

  it('numbers the steps from 1', () => {
    assertForAnyConversion(({ steps }) => {
      expect(steps.map((step) => step.n)).toEqual(steps.map((_, stepIndex) => stepIndex + 1));
    });
  });

  it('returns a body that can be stored whole', () => {
    assertForAnyConversion((body) => {
      expect(recipeBodySchema.parse(body)).toEqual(body);
    });
  });

  it("keeps a recipe's symbols as text", () => {
    fc.assert(
      fc.property(symbols, (text) => {
        const step = convertStep(
          [`2 cups flour ${text}`],
          `Sift the flour onto a floured ${text} board.`,
          createAvoidPreferences('gluten'),
        );
        expect(step.text).toContain(text);
      }),
      PARAMETERS,
    );
  });

  it('keeps the symbols of an own replacement as text', () => {
    fc.assert(
      fc.property(symbols, (text) => {
        const input = createConversionInput({
          lines: ['2 tbsp butter'],
          steps: ['Butter each slice.'],
        });
        const overrides = setLineOverride(
          EMPTY_OVERRIDES,
          getLines(input)[0],
          { kind: 'custom', text: `oil${text}` },
          VEGAN,
          index,
        );
        const body = convertRecipe(input, VEGAN, index, overrides);
        const [name] = getLines(body)[0].components[0].name.split(', ');
        expect(body.steps[0].text).toBe(`Spread ${name} on each slice.`);
      }),
      PARAMETERS,
    );
  });
});
