import type { GuideIngredient, SubstitutionOption } from '@domain/guide/guide-schema';
import { matchPhrase } from '@domain/guide/phrase-trie';

import type { CompiledRules } from '../rules/compile-rules';
import type { Technique } from '../rules/compile-verbs';
import {
  DETERMINERS,
  isFunctionWord,
  PREPOSITIONS,
  QUANTIFIERS,
  SUBORDINATORS,
} from '../rules/function-words';
import { hasCommonPhrase } from '../rules/phrase-list';
import type { Mention } from './recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from './split-sentences';

/** What a sentence does with a mentioned food. */
export interface Usage {
  /** The infinitive of the verb whose object or subject the food is. */
  verb: string | null;
  techniques: Technique[];
  /** The verb as written, when the guide does not know it. */
  unknownVerb: string | null;
}

const LINKING_WORDS = /^(?:i|is|are|ha|has|have|be|been|start|begin|to|well|\w+ly)$/;

function findGoverningVerb(mention: Mention, rules: CompiledRules): string | null {
  const { sentence } = mention;
  const isInMention = (index: number): boolean =>
    sentence.mentions.some((other) => other.descriptorIndex <= index && index < other.endIndex);
  for (let index = mention.descriptorIndex - 1; index >= 0; index -= 1) {
    const form = matchPhrase(sentence.tokens, index, rules.verbs)?.value;
    if (!form || form.form === 'participle' || isInMention(index)) continue;
    const previousKey = getKeyBefore(sentence, index);
    const isNoun =
      DETERMINERS.has(previousKey) || (PREPOSITIONS.has(previousKey) && previousKey !== 'to');
    if (!isNoun) return form.verb;
  }
  return null;
}

/** Finds the "browned" of "until the butter has browned". */
function findPredicateVerb({ sentence, endIndex }: Mention, rules: CompiledRules): string | null {
  let index = endIndex;
  while (LINKING_WORDS.test(getAdjoiningKey(sentence, index))) index += 1;
  return rules.verbs.get(getAdjoiningKey(sentence, index))?.verb ?? null;
}

/** Returns the index of the mention's determiner, or else of its first descriptor. */
export function findDeterminerIndex({ sentence, descriptorIndex }: Mention): number {
  return descriptorIndex - Number(DETERMINERS.has(getKeyBefore(sentence, descriptorIndex)));
}

export function isSubject(mention: Mention): boolean {
  const index = findDeterminerIndex(mention);
  const isQuantified =
    getKeyBefore(mention.sentence, index) === 'of' &&
    QUANTIFIERS.has(getKeyBefore(mention.sentence, index - 1));
  const phraseIndex = isQuantified ? index - 2 : index;
  return phraseIndex === 0 || SUBORDINATORS.has(getKeyBefore(mention.sentence, phraseIndex));
}

/** True for a mention that modifies a noun: "the bacon pieces". */
export function isAttributive({ sentence, end, endIndex }: Mention, rules: CompiledRules): boolean {
  const isHyphenated = /^-[a-z]/i.test(sentence.stepText.slice(end, end + 2));
  const nextKey = getAdjoiningKey(sentence, endIndex);
  const { headNouns, intermediates } = rules.vocabulary;
  return isHyphenated || headNouns.has(nextKey) || intermediates.has(nextKey);
}

/** Finds the "Spatchcock" of "Spatchcock the chicken". */
function findUnknownVerb(mention: Mention): string | null {
  const { tokens, stepText } = mention.sentence;
  const [token] = tokens;
  const isObject = mention.descriptorIndex === 2 && findDeterminerIndex(mention) === 1;
  return token && isObject && !isFunctionWord(token.key)
    ? stepText.slice(token.start, token.end).toLowerCase()
    : null;
}

export function acceptsTechnique(option: SubstitutionOption, technique: Technique): boolean {
  return option.stepRules.some((rule) => rule.verbSets.includes(technique.id));
}

function isTechniqueRelevant(technique: Technique, ingredient: GuideIngredient): boolean {
  return (
    technique.roleSets.includes(ingredient.roleSet ?? '') ||
    ingredient.options.some((option) => acceptsTechnique(option, technique))
  );
}

export function findUsage(
  mention: Mention,
  ingredient: GuideIngredient,
  rules: CompiledRules,
): Usage {
  const verb = isSubject(mention)
    ? findPredicateVerb(mention, rules)
    : findGoverningVerb(mention, rules);
  const techniques = rules.techniques.filter(
    (technique) =>
      (technique.verbs.has(verb ?? '') ||
        hasCommonPhrase(technique.sentencePhrases, mention.sentence.phrases)) &&
      isTechniqueRelevant(technique, ingredient),
  );
  return {
    verb,
    techniques,
    unknownVerb: verb ? null : findUnknownVerb(mention),
  };
}
