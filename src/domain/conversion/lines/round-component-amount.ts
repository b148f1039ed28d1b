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
  return spoons ? roundAmount(spoons, system) : rounded;
}
