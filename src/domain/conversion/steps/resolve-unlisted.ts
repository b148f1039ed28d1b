import type { Tag } from '@domain/diet/tags';
import { findFoods } from '@domain/guide/find-foods';
import type { Food } from '@domain/guide/guide-schema';
import { getRangeKey } from '@domain/guide/scan-context';

import { isBought, isDefinite, isImperativeAt } from '../analysis/classify-match';
import { isCoatingVerb } from '../analysis/detect-coating-verb';
import { isPhraseEnd, isPhraseStart } from '../analysis/mention-syntax';
import { inferSentenceRole } from '../analysis/infer-role';
import type { Mention, Sentence } from '../analysis/recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from '../analysis/split-sentences';
import { filterRestrictedTags } from '../conversion-context';
import { createOptionSwap, type Swap } from '../lines/line-decision';
import { listFoodRoles, selectReadyOptionForRole } from '../lines/ready-swap';
import { leaveMention, type Resolution } from './resolution';
import type { RewriteContext } from './rewrite-context';

/** Finds a swap for a food that no line lists. It has to be one food that is ready to use. */
export function findUnlistedSwap(
  food: Food,
  sentence: Sentence,
  context: RewriteContext,
): Swap | null {
  const ingredient = context.index.ingredientsById.get(food.ingredientId ?? '');
  if (!ingredient) return null;
  const roles = listFoodRoles(food, context);
  const sentenceRole = inferSentenceRole(ingredient.roleSet, sentence, context.analysis);
  const auxiliaryRole = roles.find((role) => role.isAuxiliary);
  // One sentence cannot rule out that "top with an egg" is a use that has no substitute.
  if (roles.some((role) => role.noSubstituteReason) && !sentenceRole?.isAuxiliary) return null;
  const option = selectReadyOptionForRole(food, auxiliaryRole ?? sentenceRole, context);
  return option && createOptionSwap(option, null);
}

/** Returns the brand-dependent tags of a swap that only a step names, where no line qualifies it. */
export function listUnlistedCautionTags({ name, option }: Swap, { index }: RewriteContext): Tag[] {
  return option ? [option, ...findFoods(name, index)].flatMap((item) => item.possibleTags) : [];
}

/**
 * False for "the cream", "almond cream" and the title's dish, which an earlier step may have made.
 */
function isPlainlyNamed(mention: Mention, { rules, analysis }: RewriteContext): boolean {
  const { sentence, startIndex } = mention;
  if (isCoatingVerb(mention, sentence, rules)) return true;
  const key = getRangeKey(sentence, mention);
  // A bare "crust" may be one of potatoes or nuts.
  if (rules.vocabulary.surfaces.has(key)) return false;
  const isAfterFood =
    getKeyBefore(sentence, startIndex) !== '' &&
    sentence.mentions.some((other) => other.endIndex === startIndex);
  const isInTitle =
    key.split(' ').every((word) => analysis.scope.headingKeys.has(word)) &&
    !isBought(mention, sentence, rules);
  const canBeVerb = isImperativeAt(sentence, startIndex) && rules.vocabulary.foodVerbs.has(key);
  // "The butter or margarine" offers a food beside the listed one.
  const isChoice = getAdjoiningKey(sentence, mention.endIndex) === 'or';
  return (
    !canBeVerb &&
    !isAfterFood &&
    !isInTitle &&
    (isChoice || !isDefinite(sentence, startIndex)) &&
    isPhraseStart(mention) &&
    isPhraseEnd(mention, rules)
  );
}

/** Resolves a food that only the directions name: "serve with naan". */
export function resolveUnlisted(mention: Mention, context: RewriteContext): Resolution {
  const { match, sentence } = mention;
  const tags = filterRestrictedTags(match?.tags ?? [], context);
  // Swapping the toast of "buttered toast" would miss what is wrong with it.
  const canSwap =
    match?.food.tags.some((tag) => tags.includes(tag)) && isPlainlyNamed(mention, context);
  const swap = match && canSwap && findUnlistedSwap(match.food, sentence, context);
  return swap ? { mention, kind: 'swap', swap, decision: null } : leaveMention(mention, tags);
}
