import { formatMeasurement } from '@domain/measurement/format-measurement';

import { formatStatus } from './adaptation-status';
import { getDisplayTitle, type Recipe } from './recipe';
import type { Group, Line, Step } from './recipe-body';
import { getCurrentBody } from './recipe-version';
import { SAFETY_MESSAGE } from './review-status';

type SharedRecipe = Pick<
  Recipe,
  'title' | 'yieldText' | 'sourceUrl' | 'original' | 'editedBody' | 'reviewed' | 'prefsUsed'
>;

function joinPresent(parts: readonly (string | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

function appendNotes(text: string, reviewReason: string | null, caution: string | null): string {
  const notes = [reviewReason && `Needs review: ${reviewReason}`, caution && `Note: ${caution}`];
  return joinPresent([text, ...notes], '\n   ');
}

function formatIngredient({ state, raw, components, basisLabel }: Line): string {
  if (state !== 'replaced') return raw;
  if (components.length === 0) return `Leave out: ${raw}`;
  const replacementText = components
    .map((component) => joinPresent([formatMeasurement(component), component.name], ' '))
    .join(' + ');
  return `${joinPresent([replacementText, basisLabel], ', ')} (instead of ${raw})`;
}

function formatGroup({ name, lines }: Group): string {
  const lineTexts = lines.map((line) =>
    appendNotes(`- ${formatIngredient(line)}`, line.reviewReason, line.caution),
  );
  return joinPresent([name && `${name}:`, ...lineTexts], '\n');
}

function formatStep({ n, text, flag, caution, sectionTitle }: Step): string {
  const stepText = appendNotes(`${n}. ${text}`, flag, caution);
  return joinPresent([sectionTitle && `${sectionTitle}:`, stepText], '\n');
}

/** Formats the current version of `recipe` as the plain text that Share sends. */
export function formatRecipeText(recipe: SharedRecipe): string {
  const { groups, steps } = getCurrentBody(recipe);
  const ingredientText = groups.map(formatGroup).join('\n\n');
  const directionText = steps.map(formatStep).join('\n');
  const sections = [
    joinPresent([getDisplayTitle(recipe.title), formatStatus(recipe), recipe.yieldText], '\n'),
    ingredientText && `Ingredients\n${ingredientText}`,
    directionText && `Directions\n${directionText}`,
    recipe.sourceUrl && `Source: ${recipe.sourceUrl}`,
    SAFETY_MESSAGE,
  ];
  return joinPresent(sections, '\n\n');
}
