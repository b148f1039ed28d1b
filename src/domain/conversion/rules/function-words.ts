import { createPhraseSet } from './phrase-list';

// English grammar, as token keys. Cooking words are guide data.

export const DETERMINERS = createPhraseSet(
  'the, a, an, your, our, my, this, that, these, those, each, every, both, all, any, some, another',
);

export const DEFINITE_DETERMINERS = createPhraseSet(
  'the, your, our, this, that, these, those, each, both, remaining, reserved, prepared',
);

export const SINGULAR_DETERMINERS = createPhraseSet('a, an, each, every, another, per');

export const INDEFINITE_MARKERS = createPhraseSet('with, a, some, or, use');

export const DEGREE_ADVERBS = createPhraseSet('very, too, really, quite, more, less, fairly');

export const QUANTIFIERS = createPhraseSet('all, most, some, half, rest, none');

export const PARTICLES = createPhraseSet('up, out, back, tightly, loosely, lightly, gently');

export const CONJUNCTIONS = createPhraseSet('and, or, plus, +');

export const PREPOSITIONS = createPhraseSet(
  'in, into, on, onto, over, with, without, of, to, from, for, at, by, under, around, between, ' +
    'through, about, like, alongside',
);

/** Words after which a noun is the subject of a clause. */
export const SUBORDINATORS = createPhraseSet(
  'until, till, til, when, once, while, whilst, as, if, that, so, sure, ensure, because, since, ' +
    'after, before, unless, where',
);

/** Words after which an ambiguous word is a verb. */
export const VERB_MARKERS = createPhraseSet('to, you, we, can, will, should, may, dont');

export const AUXILIARIES = createPhraseSet(
  'is, are, was, were, has, have, will, should, can, may, must',
);

export const OBJECT_PRONOUNS = createPhraseSet('it, them, everything');

const SEQUENCE_ADVERBS = createPhraseSet(
  'then, now, next, first, also, meanwhile, just, not, but, again, even, too, half, more, less',
);

export function isAdverb(key: string): boolean {
  return key.endsWith('ly') || SEQUENCE_ADVERBS.has(key);
}

const FUNCTION_WORDS = new Set([
  ...DETERMINERS,
  ...DEFINITE_DETERMINERS,
  ...CONJUNCTIONS,
  ...PREPOSITIONS,
  ...SUBORDINATORS,
]);

export function isFunctionWord(key: string): boolean {
  return FUNCTION_WORDS.has(key) || isAdverb(key);
}
