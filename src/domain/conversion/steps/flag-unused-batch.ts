import type { Step } from '@domain/recipe/recipe-body';

import type { LineDecision, Swap } from '../lines/line-decision';
import { toSingular } from '../rules/inflect-noun';

/** Lists every name that a rewritten step may have for `swap`, singular and in lowercase. */
function listStepNames({ name, option }: Swap): string[] {
  return [
    name,
    ...(option?.stepRules.flatMap(({ rewrite }) => rewrite ?? []) ?? []),
    ...Object.values(option?.partRewrites ?? {}),
  ].map((item) => toSingular(item).toLowerCase());
}

/** True when a step mentions the line, or another line of the same ingredient. */
function isFoodMentioned({ source }: LineDecision, decisions: readonly LineDecision[]): boolean {
  return decisions.some(
    (other) => other.source.ingredient === source.ingredient && other.source.mentions.length > 0,
  );
}

/** Flags a prep step whose mixture none of `steps` names, although they mention its line's food. */
export function flagUnusedBatch(
  step: Step,
  steps: readonly Step[],
  decisions: readonly LineDecision[],
): Step {
  if (!step.isInserted) return step;
  const decision = decisions.find(({ line }) => line.id === step.lineIds[0]);
  if (!decision?.swap || !isFoodMentioned(decision, decisions)) return step;
  const { swap, line } = decision;
  const names = listStepNames(swap);
  const isNamed = steps.some(
    ({ isInserted, text }) =>
      !isInserted && names.some((name) => text.toLowerCase().includes(name)),
  );
  if (isNamed) return step;
  const flag = `No step names the ${swap.name}, your swap for “${line.raw}”. Check where it goes in.`;
  return { ...step, flag };
}
