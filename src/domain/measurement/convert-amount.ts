import type { Amount } from './amount';
import { findUnit } from './units';

/** What is known of one food's weight. A guide `Food` is assignable to it. */
export interface FoodWeights {
  gramsPerCup?: number | null | undefined;
  /** The weight of one item that is counted without a unit. */
  pieceGrams?: number | undefined;
  /** The weight of one count unit, by unit id. */
  unitGrams?: Readonly<Record<string, number>> | undefined;
}

const MILLILITRES_PER_CUP = 240;

export function multiplyAmount(amount: Amount, factor: number): Amount {
  const qtyMax = amount.qtyMax === null ? null : amount.qtyMax * factor;
  return { qty: amount.qty * factor, qtyMax, unit: amount.unit };
}

function getGramsPerUnit(unitId: string | null, weights: FoodWeights): number | null {
  if (unitId === null) return weights.pieceGrams ?? null;
  const unit = findUnit(unitId);
  if (unit === null) return null;
  if (unit.kind === 'weight') return unit.baseQty;
  if (unit.kind === 'count') return weights.unitGrams?.[unit.id] ?? null;
  return weights.gramsPerCup ? (weights.gramsPerCup * unit.baseQty) / MILLILITRES_PER_CUP : null;
}

function getFactor(
  sourceId: string | null,
  targetId: string | null,
  weights: FoodWeights,
): number | null {
  if (sourceId === targetId) return 1;
  const source = findUnit(sourceId);
  const target = findUnit(targetId);
  if (source?.kind === 'volume' && target?.kind === 'volume')
    return source.baseQty / target.baseQty;
  const sourceGrams = getGramsPerUnit(sourceId, weights);
  const targetGrams = getGramsPerUnit(targetId, weights);
  return sourceGrams === null || targetGrams === null ? null : sourceGrams / targetGrams;
}

/** Converts without rounding. Returns null when the conversion needs a weight that is missing. */
export function convertAmount(
  amount: Amount,
  targetUnit: string | null,
  weights: FoodWeights = {},
): Amount | null {
  const factor = getFactor(amount.unit, targetUnit, weights);
  return factor === null ? null : { ...multiplyAmount(amount, factor), unit: targetUnit };
}
