export interface LinkMatch {
  /** The link as written, less the punctuation of the sentence around it. */
  text: string;
  /** Lowercase and without the colon; null when the link starts with its host. */
  scheme: string | null;
  /** The part after the scheme and its slashes. */
  address: string;
}

const WORD_SEPARATORS = /[\s<>"“”«»\u200b\u200e\u200f]+/;
const WEB_SCHEME = /(?:^|[^a-z\d/=])(https?):\/*/i;
const OTHER_SCHEME = /^(?:([a-z][a-z\d+.-]*):\/\/|(javascript|data|mailto|tel|sms|blob|about):)/i;
const HOST_AT_START = /^[\p{L}\d][\p{L}\d.-]{0,252}\.[a-z]{2,24}(?::\d{1,5})?(?:[/?#]|$)/iu;
const LEADING_PUNCTUATION = /^[([{'‘*_/]+/;
const TRAILING_PUNCTUATION = new Set(".,;:!?…'’*。");
const OPENING_BRACKETS: Record<string, string> = { ')': '(', ']': '[', '}': '{' };
const MAX_LINK_LENGTH = 4096;

/** Finds the links in running text, with or without a scheme, in order. */
export function findLinks(text: string): LinkMatch[] {
  return text
    .split(WORD_SEPARATORS)
    .filter((word) => word.length <= MAX_LINK_LENGTH)
    .flatMap((word) => parseLink(word.replace(LEADING_PUNCTUATION, '')) ?? []);
}

export function hasWebScheme(link: LinkMatch): boolean {
  return link.scheme === 'http' || link.scheme === 'https';
}

function parseLink(word: string): LinkMatch | null {
  const schemeMatch = OTHER_SCHEME.exec(word) ?? WEB_SCHEME.exec(word);
  if (!schemeMatch) {
    const address = trimTrailingPunctuation(word);
    return HOST_AT_START.test(address) ? { text: address, scheme: null, address } : null;
  }
  const scheme = schemeMatch[1] ?? schemeMatch[2] ?? '';
  const prefix = schemeMatch[0].slice(schemeMatch[0].indexOf(scheme));
  const address = trimTrailingPunctuation(word.slice(schemeMatch.index + schemeMatch[0].length));
  return address ? { text: prefix + address, scheme: scheme.toLowerCase(), address } : null;
}

/** A closing bracket stays when `address` also opens it: "wiki/Scone_(bread)". */
function trimTrailingPunctuation(address: string): string {
  const openCounts: Record<string, number> = {};
  let endIndex = 0;
  for (let index = 0; index < address.length; index += 1) {
    const character = address.charAt(index);
    const openingBracket = OPENING_BRACKETS[character];
    const key = openingBracket ?? character;
    const openCount = (openCounts[key] ?? 0) + (openingBracket ? -1 : 1);
    if (openCount < 0) break;
    openCounts[key] = openCount;
    if (!TRAILING_PUNCTUATION.has(character)) endIndex = index + 1;
  }
  return address.slice(0, endIndex);
}
