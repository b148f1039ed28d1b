import type { Role } from '@domain/guide/conversion-rules-schema';
import type { Food, SubstitutionOption } from '@domain/guide/guide-schema';
import type { Line } from '@domain/recipe/recipe-body';

import type { AnalyzedLine } from '../analysis/recipe-analysis';

export interface Swap {
  /** The words that take a mention's place. */
  name: string;
  /** Null for the author's alternative and for the user's own replacement. */
  option: SubstitutionOption | null;
  /** Why the option does not suit this recipe. The first step that uses it is flagged. */
  unsuitableReason: string | null;
}

/** What became of one line. */
export interface LineDecision {
  source: AnalyzedLine;
  /** The line as the reviewed recipe stores it. */
  line: Line;
  role: Role | null;
  /** Null unless the line is `replaced`, and for a line that is left out. */
  swap: Swap | null;
  /** The swap of each food that `swap` may not stand for: the milk of "egg beaten with milk". */
  swapsByFood?: ReadonlyMap<Food, Swap> | undefined;
}

export function createOptionSwap(
  option: SubstitutionOption,
  unsuitableReason: string | null,
): Swap {
  return { name: option.stepRules[0]?.rewrite ?? option.name, option, unsuitableReason };
}
