import type { Food } from '@domain/guide/guide-schema';
import { convertAmount } from '@domain/measurement/convert-amount';
import type { ParsedLine } from '@domain/recipe/recipe-body';

/** A large piece may weigh this many times its food's `pieceGrams`. */
const MAX_PIECE_FACTOR = 2;
/** A total may be this many times the usual weight of that many pieces. */
const MAX_TOTAL_FACTOR = 1.5;
/** A small piece may weigh this share of its food's `pieceGrams`. */
const MIN_PIECE_FACTOR = 0.4;

/** Wordings that leave no doubt: "12 oz each", "2 lb total". */
const EXPLICIT_SIZE = /\b(?:each|apiece|total)\b/i;
/** The hyphen of "2 (1-pound) steaks" makes the weight describe one piece. */
const ATTRIBUTIVE_SIZE = /\d-(?:ounce|pound|oz|lb)/i;

const CONTAINER_TOLERANCE = 0.1;
const SIZE_AFTER_UNIT = /^[\d/ ]+[a-z]+\.? \(/i;

/** True for "2 packages (16 oz) cream cheese", which is what two usual packages hold together. */
function isContainerTotal(
  { raw, qty, unit, packageSize }: ParsedLine,
  food: Food | undefined,
): boolean {
  const count = unit !== null && packageSize && convertAmount(packageSize, unit, food)?.qty;
  if (!qty || qty === 1 || !count || !SIZE_AFTER_UNIT.test(raw) || EXPLICIT_SIZE.test(raw))
    return false;
  return Math.abs(count / qty - 1) <= CONTAINER_TOLERANCE;
}

/**
 * The weight in "4 (1 lb) breasts" and "4 fillets (5 oz)" is that of each or of all. Returns the
 * line under the reading that suits the food's usual size.
 */
export function resolvePieceSize(line: ParsedLine, food: Food | undefined): ParsedLine {
  const { qty, unit, packageSize, alternateAmount } = line;
  if (isContainerTotal(line, food))
    return { ...line, packageSize: null, alternateAmount: packageSize };
  if (!qty || qty <= 1 || unit !== null || !food?.pieceGrams) return line;
  const size = packageSize ?? alternateAmount;
  const grams = size && convertAmount(size, 'g')?.qty;
  if (!grams || EXPLICIT_SIZE.test(line.raw)) return line;
  const pieceCount = grams / food.pieceGrams;
  if (packageSize) {
    const isTooHeavy = pieceCount > Math.max(Math.sqrt(qty), MAX_PIECE_FACTOR);
    const isTotal =
      isTooHeavy && pieceCount <= qty * MAX_TOTAL_FACTOR && !ATTRIBUTIVE_SIZE.test(line.raw);
    return isTotal ? { ...line, packageSize: null, alternateAmount: size } : line;
  }
  const isTooLight = pieceCount < qty * MIN_PIECE_FACTOR;
  const isEach = pieceCount < MAX_PIECE_FACTOR && (isTooLight || ATTRIBUTIVE_SIZE.test(line.raw));
  return isEach ? { ...line, packageSize: size, alternateAmount: null } : line;
}
