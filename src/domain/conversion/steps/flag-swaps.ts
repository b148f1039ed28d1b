import type { FoodMatch } from '@domain/guide/find-foods';

import { getFirstUseIndex } from '../analysis/analyze-recipe';
import { inferExplicitRole } from '../analysis/infer-role';
import type { AnalyzedLine, Mention, RecipeAnalysis } from '../analysis/recipe-analysis';
import { isLineMisread } from '../lines/detect-misread-line';
import type { LineDecision, Swap } from '../lines/line-decision';
import { announcesSubRecipe } from '../lines/sub-recipe';
import { isPluralName } from '../rules/inflect-noun';
import type { Resolution } from './resolution';
import type { RewriteContext } from './rewrite-context';
import { formatFlag, type StepChanges } from './step-changes';

const EXTRA_AMOUNT = /(?:^|, )((?:plus|\+) [^,;()]+)/i;

/** A mixture is scaled to the line's own amount, so it leaves out the "plus 1 for glazing". */
function findExtraAmountFlag({ line, source }: LineDecision, swap: Swap): string | null {
  const isMixture = (swap.option?.components.length ?? 0) > 1;
  const extraText = EXTRA_AMOUNT.exec(line.note ?? '')?.[1];
  // An extra amount that names its food ("plus 1 yolk") is already part of the total.
  if (!isMixture || !extraText || source.scan.matches.length > 1) return null;
  const isVagueNote = !/[\d¼-¾]/.test(extraText) && line.components[0]?.name.includes('plus ');
  if (isVagueNote) return null;
  return `The amounts for the ${swap.name} leave out the “${extraText.trim()}”. Allow for that too.`;
}

function findMisreadLineFlag({ line, source }: LineDecision, swap: Swap): string | null {
  return isLineMisread(line, source.scan.mainMatch?.food)
    ? `Check the swap to ${swap.name} and its amount against “${line.raw}”.`
    : null;
}

/** True for a "¼ cup pesto" line in a recipe with a Pesto group. */
function isMadeByGroup(
  { tokens }: AnalyzedLine,
  match: FoodMatch,
  analysis: RecipeAnalysis,
): boolean {
  const foodTokens = tokens.filter(({ start, end }) => start >= match.start && end <= match.end);
  const hasFoodName = (keys: ReadonlySet<string>): boolean =>
    foodTokens.every(({ key }) => keys.has(key));
  if (!hasFoodName(analysis.scope.headingKeys)) return false;
  const groupLines = analysis.lines.filter(({ group }) => hasFoodName(group.nameKeys));
  return groupLines.length > 0 && !groupLines.some(({ tokenKeys }) => hasFoodName(tokenKeys));
}

function findSubRecipeFlag(
  { source }: LineDecision,
  swap: Swap,
  { analysis }: RewriteContext,
): string | null {
  const { mainMatch } = source.scan;
  if (!mainMatch) return null;
  const isAnnounced = swap.option !== null && announcesSubRecipe(source);
  if (!isAnnounced && !isMadeByGroup(source, mainMatch, analysis)) return null;
  const foodName = source.line.raw.slice(mainMatch.start, mainMatch.end).toLowerCase();
  return `This recipe seems to make its own ${foodName}. If so, make that with its swaps, and skip the extra ${swap.name}.`;
}

function findUnknownRoleFlag(
  { role, source }: LineDecision,
  swap: Swap,
  { index }: RewriteContext,
): string | null {
  const flag = index.guide.conversion.roleSets[source.ingredient?.roleSet ?? '']?.unknownRoleFlag;
  return flag && !role && swap.option && source.mentions.length > 0
    ? formatFlag(flag, swap.name)
    : null;
}

/** The role's own flag says more than the general one for an option that does not suit. */
function findSuitabilityFlag({ role }: LineDecision, swap: Swap): string | null {
  if (role?.flag && swap.option) return formatFlag(role.flag, swap.name);
  return (
    swap.unsuitableReason &&
    `${swap.unsuitableReason} Expect a different result, or use your own swap.`
  );
}

/** Flags the first step that uses a doubtful swap, or the very first step when none names it. */
export function flagFirstUse(
  decision: LineDecision,
  changesByStep: readonly StepChanges[],
  context: RewriteContext,
): void {
  const { swap, source } = decision;
  const flags = changesByStep[getFirstUseIndex(source)]?.flags;
  if (!swap || !flags) return;
  if (swap.option?.convertible === false) {
    flags.unshift([`The method has to change for ${swap.name}.`, ...swap.option.prep].join(' '));
  }
  const swapFlags = [
    findSuitabilityFlag(decision, swap),
    findUnknownRoleFlag(decision, swap, context),
    findSubRecipeFlag(decision, swap, context),
    findExtraAmountFlag(decision, swap),
    findMisreadLineFlag(decision, swap),
  ];
  flags.push(...swapFlags.filter((flag) => flag !== null));
}

/** Two swaps in a row read as nonsense, and their words may be one name or a verb and its object. */
export function flagAdjoiningSwaps(resolutions: readonly Resolution[], changes: StepChanges): void {
  resolutions.forEach(({ kind, mention }, resolutionIndex) => {
    const previous = resolutions[resolutionIndex - 1];
    if (kind !== 'swap' || previous?.kind !== 'swap') return;
    const { stepText } = mention.sentence;
    if (stepText.slice(previous.mention.end, mention.start) !== ' ') return;
    const sourceText = stepText.slice(previous.mention.start, mention.end).toLowerCase();
    changes.flags.push(`The original says “${sourceText}”. Check the new wording.`);
  });
}

/** Flags a second use that the line's option does not suit: the last egg of a dough, brushed on top. */
export function findSecondRoleFlag(
  { sentence }: Mention,
  { source, role, swap }: LineDecision,
  { analysis }: RewriteContext,
): string | null {
  const optionRoleIds = swap?.option?.roles ?? [];
  if (!swap || optionRoleIds.length === 0) return null;
  const sentenceRole = inferExplicitRole(source.ingredient?.roleSet, sentence, analysis);
  if (!sentenceRole || sentenceRole === role || optionRoleIds.includes(sentenceRole.id))
    return null;
  const [was, is] = isPluralName(swap.name) ? ['were', 'are'] : ['was', 'is'];
  return `The ${swap.name} ${was} chosen for another use, and ${is} not a good swap for ${sentenceRole.label}. Use your own swap in this step.`;
}
