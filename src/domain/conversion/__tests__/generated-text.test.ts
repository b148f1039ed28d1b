import * as fc from 'fast-check';

import { AVOIDABLE_TAGS, type Tag } from '@domain/diet/tags';
import { getBundledGuideIndex } from '@domain/guide/bundled-guide';
import { findFoods } from '@domain/guide/find-foods';
import type { SubstitutionOption } from '@domain/guide/guide-schema';
import { convertSketch, createAvoidPreferences } from '@test/fixtures/conversion';

const index = getBundledGuideIndex();
const { conversion, foods, ingredients } = index.guide;
const PARAMETERS = { seed: 7319, numRuns: 300 };

const PLACEHOLDER = /\{[^}]*\}/g;
const CAPTURE_REFERENCE = /\$\d ?/g;
/** Words of the guide that match a food's term and do not tell the cook to add that food. */
const NON_INGREDIENT_PHRASES = [
  // Verbs and textures.
  /\b(?:toast|crumble)(?= \{| it\b| the\b)|\bfine curds\b/gi,
  // The mixture that the option's own components make.
  /^homemade [a-z ]+$|^coconut ganache$|\baquafaba meringue\b/gi,
  // The original food, in a comparison or as what a package asks for.
  /\bthan [a-z]+|\beach egg that the package calls for|\bthe package calls for [^,]+/gi,
  // Another line of the recipe, which has its own swap.
  /\binto the flour\b/gi,
];

/** Returns "text: food" for each food of `text` that has a tag outside `permittedTags`. */
function listConflicts(text: string, permittedTags: readonly Tag[]): string[] {
  const ingredientText = NON_INGREDIENT_PHRASES.reduce(
    (remainingText, phrase) => remainingText.replace(phrase, ','),
    text,
  );
  return findFoods(ingredientText.replace(PLACEHOLDER, ',').replace(CAPTURE_REFERENCE, ''), index)
    .filter(({ tags }) => tags.some((tag) => !permittedTags.includes(tag)))
    .map(({ food }) => `${text}: ${food.id}`);
}

function listOptionTexts({ components, partRewrites, stepRules }: SubstitutionOption): string[] {
  return [
    ...components.map(({ name }) => name),
    ...Object.values(partRewrites ?? {}),
    ...stepRules.flatMap(({ rewrite, addPrepStep }) => [rewrite, addPrepStep ?? '']),
  ];
}

describe('text that the guide writes into a recipe', () => {
  it('is reported when it names a food with a tag that is not permitted', () => {
    expect(listConflicts('Toast {oats} in butter.', ['gluten'])).toEqual([
      'Toast {oats} in butter.: butter',
    ]);
  });

  it('has only the tags of its option in components, rewrites and prep steps', () => {
    const conflicts = ingredients
      .flatMap(({ options }) => options)
      .flatMap((option) =>
        listOptionTexts(option).flatMap((text) => listConflicts(text, option.unsafeFor)),
      );

    expect(conflicts).toEqual([]);
  });

  it('has no tag in the rewrites and notes of phrase rules', () => {
    const conflicts = conversion.phraseGroups
      .flatMap(({ rules }) => rules)
      .flatMap(({ rewrite = '', note = '' }) => [rewrite, note])
      .flatMap((text) => listConflicts(text, []));

    expect(conflicts).toEqual([]);
  });

  it('has no tag in role notes', () => {
    expect(conversion.roleNotes.flatMap(({ note }) => listConflicts(note, []))).toEqual([]);
  });

  it('keeps no restricted food of the author’s words after a qualifier', () => {
    const qualifiedFoods = foods.filter(({ ingredientId = '' }) =>
      index.ingredientsById.get(ingredientId)?.options.some(({ qualifier }) => qualifier),
    );
    const flavors = ['almond', 'pecan', 'peanut', 'sesame', 'egg', 'cheddar', 'miso', 'rum'];
    const templates = ['FLAVOR FOOD', 'FOOD with FLAVOR', 'FOOD (FLAVOR)', 'FOOD, FLAVOR or plain'];

    fc.assert(
      fc.property(
        fc.constantFrom(...qualifiedFoods),
        fc.constantFrom(...flavors),
        fc.constantFrom(...templates),
        (food, flavor, template) => {
          const line = `8 oz ${template.replace('FLAVOR', flavor).replace('FOOD', food.id)}`;
          const lineTags = [food, ...findFoods(flavor, index)].flatMap(({ tags }) => tags);
          const avoidedTags = AVOIDABLE_TAGS.filter((tag) => lineTags.includes(tag));

          const { lines } = convertSketch(
            { lines: [line] },
            createAvoidPreferences(...avoidedTags),
          );

          const writtenTags = lines
            .flatMap(({ components }) => components)
            .flatMap(({ name }) => findFoods(name, index))
            .flatMap(({ tags }) => tags);
          expect(avoidedTags.filter((tag) => writtenTags.includes(tag))).toEqual([]);
        },
      ),
      PARAMETERS,
    );
  });
});
