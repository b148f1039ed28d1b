import type { Line, Step } from '@domain/recipe/recipe-body';

type LinesById = ReadonlyMap<string, Line>;

function listStepLines({ lineIds }: Step, linesById: LinesById): Line[] {
  return lineIds.flatMap((lineId) => linesById.get(lineId) ?? []);
}

/** Returns the text that a reviewed step came from. An inserted step comes from its lines. */
export function getSourceText(
  step: Step,
  sourceStep: Step | undefined,
  linesById: LinesById,
): string {
  if (sourceStep) return sourceStep.text;
  return listStepLines(step, linesById)
    .map(({ raw }) => raw)
    .join('\n');
}

/** Identifies the swaps that `step` names, whatever the unit system. */
export function getSwapSignature(step: Step, linesById: LinesById): string {
  const swaps = listStepLines(step, linesById)
    .filter((line) => line.state === 'replaced')
    .map((line) => [line.id, line.optionId ?? line.components[0]?.name ?? null]);
  return JSON.stringify(swaps);
}
