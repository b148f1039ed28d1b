import type { Food } from '@domain/guide/guide-schema';
import { convertAmount } from '@domain/measurement/convert-amount';
import type { ParsedLine } from '@domain/recipe/recipe-body';

/** A large piece may weigh this many times its food's `pieceGrams`. */
const MAX_PIECE_FACTOR = 2;
/** A small piece may weigh this share of its food's `pieceGrams`. */
const MIN_PIECE_FACTOR = 0.4;

/** Wordings that leave no doubt: "12 oz each", "two 1-pound steaks", "2 lb total". */
const EXPLICIT_SIZE = /\b(?:each|apiece|total)\b|\d-(?:ounce|pound|oz|lb)/i;

/**
 * The weight in "4 (1 lb) breasts" and "4 fillets (5 oz)" is that of each or of all. Returns the
 * line under the reading that suits the food's usual size.
 */
export function resolvePieceSize(line: ParsedLine, food: Food | undefined): ParsedLine {
  const { qty, unit, packageSize, alternateAmount } = line;
  if (!qty || qty <= 1 || unit !== null || !food?.pieceGrams) return line;
  const size = packageSize ?? alternateAmount;
  const grams = size && convertAmount(size, 'g')?.qty;
  if (!grams || EXPLICIT_SIZE.test(line.raw)) return line;
  const pieceCount = grams / food.pieceGrams;
  if (packageSize) {
    const isTotal = pieceCount > Math.max(Math.sqrt(qty), MAX_PIECE_FACTOR);
    return isTotal ? { ...line, packageSize: null, alternateAmount: size } : line;
  }
  const isEach = pieceCount < Math.min(qty * MIN_PIECE_FACTOR, MAX_PIECE_FACTOR);
  return isEach ? { ...line, packageSize: size, alternateAmount: null } : line;
}
