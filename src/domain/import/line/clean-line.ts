const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200c\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

const BULLET_GLYPH = '(?:[•·∙‣⁃■-◿☐-☒★☆✓✔✅✦✧❖➔➜➡➢➤→⭐\uf0a7\uf0b7]|🔸|🔹|👉)\ufe0f?';
const TYPED_BULLET = String.raw`(?:[-–—*]+|\+(?= ))`;
const CHECKBOX = String.raw`\[[ xX]?\]`;
const BULLET = new RegExp(`^(?:(?:${BULLET_GLYPH}|${TYPED_BULLET}|${CHECKBOX}) ?){1,3}`);

const FULL_UNIT = '(?:cup|teaspoon|tablespoon)';
/** The quantity tells "1 cupsugar" from "2 cupsflour". */
const SINGULAR_AMOUNT = String.raw`(?:1|\d/\d|[¼-¾⅓⅔]) ${FULL_UNIT}`;
const PLURAL_AMOUNT = String.raw`\d+(?: \d/\d| ?[¼-¾⅓⅔])? ${FULL_UNIT}s`;
const JOINED_AMOUNT = new RegExp(
  `^(?:${SINGULAR_AMOUNT}|${PLURAL_AMOUNT})(?!s?ful|cake)(?=[a-zA-Z]{3})`,
);

/** Removes invisible characters, trims, and turns each run of whitespace into one space. */
export function normalizeSpaces(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\0]+/g, ' ')
    .trim();
}

/** Removes a leading bullet or checkbox from a line whose spaces are normalized. */
export function removeBullet(text: string): string {
  return text.replace(BULLET, '');
}

/** Restores the space that some pages lose between a leading amount and its food: "1 cupmilk". */
export function separateUnit(text: string): string {
  return text.replace(JOINED_AMOUNT, '$& ');
}
