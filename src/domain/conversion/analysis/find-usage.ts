import type { GuideIngredient, SubstitutionOption } from '@domain/guide/guide-schema';
import { matchPhrase } from '@domain/guide/phrase-trie';

import type { CompiledRules } from '../rules/compile-rules';
import type { Technique } from '../rules/compile-verbs';
import {
  CONJUNCTIONS,
  DETERMINERS,
  isAdverb,
  isFunctionWord,
  PREPOSITIONS,
  SUBORDINATORS,
} from '../rules/function-words';
import { createPhraseSet, type PhraseSet } from '../rules/phrase-list';
import { findDeterminerIndex, isSubject } from './mention-syntax';
import type { Mention, Sentence } from './recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from './split-sentences';

/** What a sentence does with a mentioned food. */
export interface Usage {
  /** The infinitive of the verb whose object or subject the food is. */
  verb: string | null;
  techniques: Technique[];
  /** The verb as written, when the guide does not know it. */
  unknownVerb: string | null;
}

const LINKING_WORDS = createPhraseSet('is, are, has, have, be, been, start, begin, to, well');
const VERB_PREFIX = /^p?re/;
const LOCATION_PREPOSITIONS = createPhraseSet('in, into, on, onto, over, to, around');

/** True for the "form" of "until peaks form" and the "brown" of "until golden brown". */
function isInResultClause(sentence: Sentence, verbIndex: number): boolean {
  const nextKey = getAdjoiningKey(sentence, verbIndex + 1);
  if (nextKey !== '' && !CONJUNCTIONS.has(nextKey)) return false;
  for (let index = verbIndex; getKeyBefore(sentence, index) !== ''; index -= 1)
    if (SUBORDINATORS.has(getKeyBefore(sentence, index))) return true;
  return false;
}

function findGoverningVerb(mention: Mention, rules: CompiledRules): string | null {
  const { sentence } = mention;
  const isInMention = (index: number): boolean =>
    sentence.mentions.some((other) => other.descriptorIndex <= index && index < other.endIndex);
  const phraseIndex = findDeterminerIndex(mention);
  // In "brown the onions in the butter" the verb does nothing to the butter.
  const isLocation = LOCATION_PREPOSITIONS.has(getKeyBefore(sentence, phraseIndex));
  for (let index = mention.descriptorIndex - 1; index >= 0; index -= 1) {
    const form = matchPhrase(sentence.tokens, index, rules.verbs)?.value;
    if (!form || form.form === 'participle' || isInMention(index)) continue;
    const previousKey = getKeyBefore(sentence, index);
    const isNoun =
      DETERMINERS.has(previousKey) || (PREPOSITIONS.has(previousKey) && previousKey !== 'to');
    if (!isNoun && !isInResultClause(sentence, index))
      return isLocation && index < phraseIndex - 2 ? null : form.verb;
  }
  return null;
}

/** Finds the "browned" of "until the butter has browned". */
function findPredicateVerb({ sentence, endIndex }: Mention, rules: CompiledRules): string | null {
  let index = endIndex;
  const isLink = (key: string): boolean => LINKING_WORDS.has(key) || isAdverb(key);
  while (isLink(getAdjoiningKey(sentence, index))) index += 1;
  return rules.verbs.get(getAdjoiningKey(sentence, index))?.verb ?? null;
}

/** Finds the "Spatchcock" of "Spatchcock the chicken". */
function findUnknownVerb(mention: Mention, rules: CompiledRules): string | null {
  const { tokens, stepText } = mention.sentence;
  const [token] = tokens;
  const isObject = mention.descriptorIndex === 2 && findDeterminerIndex(mention) === 1;
  const isKnown = (key: string): boolean =>
    rules.verbs.has(key) || rules.verbs.has(key.replace(VERB_PREFIX, ''));
  return token && isObject && !isFunctionWord(token.key) && !isKnown(token.key)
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

export function listTechniques(
  verb: string | null,
  phrases: PhraseSet,
  rules: CompiledRules,
): Technique[] {
  const techniques = [...(rules.techniquesByVerb.get(verb ?? '') ?? [])];
  phrases.forEach((phrase) => techniques.push(...(rules.techniquesByPhrase.get(phrase) ?? [])));
  return techniques;
}

function readUsage(mention: Mention, rules: CompiledRules): Usage {
  const verb = isSubject(mention)
    ? findPredicateVerb(mention, rules)
    : findGoverningVerb(mention, rules);
  const techniques = listTechniques(verb, mention.sentence.phrases, rules);
  return { verb, techniques, unknownVerb: verb ? null : findUnknownVerb(mention, rules) };
}

/** Read on demand and once, because few mentions need it and several stages ask for those. */
const usageByMention = new WeakMap<Mention, Usage>();

/** Returns the usage with the techniques that concern `ingredient`. */
export function findUsage(
  mention: Mention,
  ingredient: GuideIngredient,
  rules: CompiledRules,
): Usage {
  let usage = usageByMention.get(mention);
  if (!usage) {
    usage = readUsage(mention, rules);
    usageByMention.set(mention, usage);
  }
  if (usage.techniques.length === 0) return usage;
  return {
    ...usage,
    techniques: usage.techniques.filter((item) => isTechniqueRelevant(item, ingredient)),
  };
}
