import { isLoneAmount } from '../../classify-text';
import { buildGroups, type ListEntry, type PageRecipe } from '../page-recipe';
import {
  flattenValues,
  getProperty,
  getText,
  getTextLines,
  hasType,
  isJsonObject,
  type JsonObject,
} from './json-values';
import { parseJsonLd } from './parse-json-ld';
import { readInstructions } from './read-instructions';

/** "For the glaze" or "Topping:", but not "For the glaze: 1 egg". */
const GROUP_HEADING = /^(?:for the [^\d:,]{1,40}|[^\d:]{1,60}:)$/i;

/** Reads the first complete Recipe in a page's JSON-LD scripts, or else the first partial one. */
export function readJsonLdRecipe(scriptTexts: readonly string[]): PageRecipe | null {
  const recipes = scriptTexts
    .filter((scriptText) => scriptText.includes('ecipe'))
    .flatMap((scriptText) => flattenValues(parseJsonLd(scriptText), getNestedNodes))
    .filter(isJsonObject)
    .filter((node) => hasType(node, 'Recipe'))
    .map(readRecipeNode);
  const recipesWithLines = recipes.filter(({ groups }) => groups.length > 0);
  return (
    recipesWithLines.find(({ steps }) => steps.length > 0) ??
    recipesWithLines[0] ??
    recipes[0] ??
    null
  );
}

/** The recipes in a list belong to other pages: this one is a category or suggests them. */
function getNestedNodes(node: JsonObject): unknown[] {
  const isList = Array.isArray(node.itemListElement) && node.itemListElement.length > 1;
  if (isList || hasType(node, 'Recipe')) return [];
  return Object.values(node).filter((value) => typeof value === 'object');
}

function readRecipeNode(node: JsonObject): PageRecipe {
  const ingredients = getProperty(node, 'recipeIngredient') ?? getProperty(node, 'ingredients');
  return {
    title: getText(getProperty(node, 'name') ?? node.headline),
    yieldText: readYield(getProperty(node, 'recipeYield')),
    groups: buildGroups(readIngredients(ingredients)),
    steps: readInstructions(getProperty(node, 'recipeInstructions')),
  };
}

/** Sites give a list such as ["12", "12 muffins"]; the entry with words says the most. */
function readYield(value: unknown): string | null {
  const texts = getTextLines(value);
  return texts.find((text) => /\p{L}/u.test(text)) ?? texts[0] ?? null;
}

function readIngredients(value: unknown): ListEntry[] {
  const items = flattenValues(value, (node) => node.itemListElement).map(readIngredientItem);
  const texts = items.length === 1 ? items.flat() : items.flatMap(joinItemLines);
  return texts.map((text) => ({ text, isHeading: GROUP_HEADING.test(text) }));
}

/** A line break within an item is only formatting, unless a second quantity follows one. */
function joinItemLines(lines: string[]): string[] {
  const hasSecondQuantity = lines.slice(1).some((line) => /^[\d¼-¾]\S* \S+ \S/.test(line));
  return hasSecondQuantity && !isLoneAmount(lines[0] ?? '') ? lines : [lines.join(' ')];
}

/** An item is text, or a PropertyValue with the quantity, unit and name apart. */
function readIngredientItem(item: unknown): string[] {
  if (!isJsonObject(item)) return getTextLines(item);
  if (item.itemListElement) return [];
  return [
    getText([item.value ?? item.amount, item.unitText, item.name ?? item.text ?? item['@value']]),
  ];
}
