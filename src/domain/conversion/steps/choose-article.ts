const VOWEL_SOUND = /^(?:[aeio]|u(?!ni))/i;

/** Returns the indefinite article that goes before `text`. */
export function chooseArticle(text: string): 'a' | 'an' {
  return VOWEL_SOUND.test(text) ? 'an' : 'a';
}
