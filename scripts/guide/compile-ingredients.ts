import type { Food, GuideIngredient } from '@domain/guide/guide-schema';
import { createSearchText } from '@domain/guide/search-guide';
import { getPhraseKey } from '@domain/guide/tokenize';

import type { FoodTable } from './compile-foods';
import { compileOption } from './compile-option';
import { parseListFiles, type ContentFile, type Located, type ReportError } from './content-files';
import { ingredientSourceSchema, type IngredientSource } from './ingredient-source-schema';

/** Sets `ingredientId` on each food that `source` lists, and returns those foods. */
function claimFoods(
  source: IngredientSource,
  table: FoodTable,
  reportMessage: (message: string) => void,
): Food[] {
  return source.foods.flatMap((term) => {
    const food = table.foodsByTermKey.get(getPhraseKey(term));
    if (food && food.ingredientId === undefined) {
      food.ingredientId = source.id;
      return [food];
    }
    reportMessage(
      food
        ? `food "${term}" already belongs to ingredient "${food.ingredientId}"`
        : `food "${term}" has no entry in foods`,
    );
    return [];
  });
}

function compileIngredient(
  source: Located<IngredientSource>,
  table: FoodTable,
  reportError: ReportError,
): GuideIngredient {
  const { id, name, emoji, roleSet, path } = source;
  const foods = claimFoods(source, table, (message) =>
    reportError(path, `ingredient "${id}": ${message}`),
  );
  const options = source.options.flatMap(
    (option) =>
      compileOption(option, source, table, (message) =>
        reportError(path, `option "${option.id}": ${message}`),
      ) ?? [],
  );
  const terms = foods.flatMap((food) => food.terms);
  return {
    id,
    name,
    emoji,
    aliases: terms.filter((term) => getPhraseKey(term) !== getPhraseKey(name)),
    searchText: createSearchText([name, ...terms]),
    category: path.split('/').at(-2) ?? '',
    tags: foods[0]?.tags ?? [],
    roleSet,
    options,
  };
}

/** Returns the path of each ingredient's file, keyed by ingredient in alphabetical order. */
export function compileIngredients(
  files: readonly ContentFile[],
  table: FoodTable,
  reportError: ReportError,
): Map<GuideIngredient, string> {
  const sources = parseListFiles(files, ingredientSourceSchema, reportError).sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
  const idsByNameKey = new Map<string, string>();
  for (const { id, name, path } of sources) {
    const otherId = idsByNameKey.get(getPhraseKey(name));
    if (otherId) reportError(path, `ingredient "${id}": name duplicates that of "${otherId}"`);
    idsByNameKey.set(getPhraseKey(name), id);
  }
  return new Map(
    sources.map((source) => [compileIngredient(source, table, reportError), source.path]),
  );
}
