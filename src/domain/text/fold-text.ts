const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Lowercases `text` and removes accents. NFD is used because NFKD turns "1½" into "11⁄2". */
export function foldText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '');
}
