import type { UnitSystem } from '@domain/diet/preferences';
import type { Amount } from '@domain/measurement/amount';
import { convertAmount } from '@domain/measurement/convert-amount';
import { convertToSystem, roundAmount } from '@domain/measurement/round-amount';

/** A solid that is too little to weigh is measured in spoons, never in millilitres. */
export function roundComponentAmount(
  amount: Amount,
  system: UnitSystem,
  gramsPerCup: number | null,
): Amount {
  const rounded = convertToSystem(amount, system, gramsPerCup);
  const spoons = gramsPerCup !== null && rounded.unit === 'ml' && convertAmount(amount, 'tbsp');
  if (!spoons) return rounded;
  const roundedSpoons = roundAmount(spoons, system);
  if (roundedSpoons.unit !== 'ml') return roundedSpoons;
  return {
    ...spoons,
    qty: Math.round(spoons.qty),
    qtyMax: spoons.qtyMax && Math.ceil(spoons.qtyMax),
  };
}
