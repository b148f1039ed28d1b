import type { StepRule, SubstitutionOption } from '@domain/guide/guide-schema';

import { acceptsTechnique, findUsage, type Usage } from '../analysis/find-usage';
import type { Mention } from '../analysis/recipe-analysis';
import { getAdjoiningKey } from '../analysis/split-sentences';
import { findPreparations } from '../lines/carry-notes';
import type { CompiledRules } from '../rules/compile-rules';
import { agreeGrammar, matchCapitalization, toAttributiveName } from './agree-grammar';
import type { Resolution } from './resolve-mention';
import type { RewriteContext } from './rewrite-context';
import { scaleMention } from './scale-mention';
import { addEdit, formatFlag, isEdited, type StepChanges } from './step-changes';
import { tokenizeText } from '@domain/guide/tokenize';

function findStepRule(
  option: SubstitutionOption,
  { verb, techniques }: Usage,
): StepRule | undefined {
  return (
    option.stepRules.find((rule) => techniques.some(({ id }) => rule.verbSets.includes(id))) ??
    option.stepRules.find((rule) => rule.matchVerb.includes(verb ?? '')) ??
    option.stepRules.find((rule) => rule.verbSets.includes('ordinary'))
  );
}

function findMethodFlag(option: SubstitutionOption, usage: Usage, name: string): string | null {
  if (!option.convertible)
    return `The method has to change for ${name}. ${option.prep.join(' ')}`.trim();
  const isNamedVerb = option.stepRules.some((rule) => rule.matchVerb.includes(usage.verb ?? ''));
  const technique = usage.techniques.find((item) => !acceptsTechnique(option, item));
  if (technique && !isNamedVerb) return formatFlag(technique.flag, name);
  const unmatchedVerb = usage.unknownVerb ?? (findStepRule(option, usage) ? null : usage.verb);
  return (
    unmatchedVerb &&
    `The guide has no rule for “${unmatchedVerb}” with ${name}. Check that this step still works.`
  );
}

/** Returns the end of the text to replace, past any words that `name` would repeat. */
function findEditEnd({ sentence, endIndex, end }: Mention, name: string): number {
  const isRepeated = tokenizeText(name).at(-1)?.key === getAdjoiningKey(sentence, endIndex);
  return isRepeated ? (sentence.tokens[endIndex]?.end ?? end) : end;
}

/** Replaces the noun phrase, keeping the descriptors that still apply. Returns the new phrase. */
function replaceNounPhrase(
  mention: Mention,
  name: string,
  changes: StepChanges,
  rules: CompiledRules,
): string {
  const { sentence } = mention;
  const end = findEditEnd(mention, name);
  const isAttributive =
    end === mention.end &&
    rules.vocabulary.headNouns.has(getAdjoiningKey(sentence, mention.endIndex));
  const noun = isAttributive ? toAttributiveName(name) : name;
  const phraseStart = sentence.tokens[mention.descriptorIndex]?.start ?? mention.start;
  const descriptorRange = { start: phraseStart, end: mention.start };
  const hasDescriptors = phraseStart < mention.start && !isEdited(changes, descriptorRange);
  const descriptors = hasDescriptors
    ? findPreparations(
        sentence.stepText.slice(phraseStart, mention.start),
        name,
        rules.preparations.step,
      )
    : [];
  const prefix = descriptors.map((descriptor) => `${descriptor} `).join('');
  if (hasDescriptors) {
    const text = matchCapitalization(prefix, sentence, phraseStart);
    addEdit(changes, { ...descriptorRange, text, isMinor: true });
  }
  const text = prefix === '' ? matchCapitalization(noun, sentence, phraseStart) : noun;
  addEdit(changes, { start: mention.start, end: mention.end, text });
  if (end > mention.end) addEdit(changes, { start: mention.end, end, text: '' });
  return prefix + noun;
}

/** Puts a swap in its mention's place, and flags a method that the swap cannot follow. */
export function rewriteMention(
  resolution: Resolution & { kind: 'swap' },
  changes: StepChanges,
  context: RewriteContext,
): void {
  const { mention, swap, decision } = resolution;
  const { option } = swap;
  const ingredient = context.index.ingredientsById.get(option?.ingredientId ?? '');
  const usage = ingredient && findUsage(mention, ingredient, context.rules);
  const name = (option && usage && findStepRule(option, usage)?.rewrite) ?? swap.name;
  const flag = option && usage && findMethodFlag(option, usage, name);
  if (flag) changes.flags.push(flag);
  if (!decision) changes.possibleTags.push(...(option?.possibleTags ?? []));
  if (isEdited(changes, mention)) return;
  scaleMention(mention, resolution, changes, context);
  const phrase = replaceNounPhrase(mention, name, changes, context.rules);
  agreeGrammar(mention, phrase, changes, context.rules);
}
