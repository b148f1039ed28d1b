import { convertRecipe } from '@domain/conversion/convert-recipe';
import { listLineOptions } from '@domain/conversion/list-options';
import {
  setLineOverride,
  setStepOverride,
  type LineChoice,
  type StepChoice,
} from '@domain/conversion/update-overrides';
import type { Preferences } from '@domain/diet/preferences';
import { removeBlankRows } from '@domain/draft/draft';
import type { Overrides } from '@domain/recipe/overrides';
import type { Line, RecipeBody, Step } from '@domain/recipe/recipe-body';
import { useDraftStore, useGuideStore, useServices } from '@presentation/app/app-context';

import type { LineOptions } from './option-sheet';

interface Conversion {
  reviewed: RecipeBody;
  getLineOptions: (line: Line) => LineOptions;
  chooseForLine: (line: Line, choice: LineChoice | null) => void;
  chooseForStep: (step: Step, choice: StepChoice | null) => void;
}

/** Derives the converted recipe from the draft. Only the user's choices are stored. */
export function useConversion(
  title: string,
  body: RecipeBody,
  overrides: Overrides,
  preferences: Preferences,
): Conversion {
  const { haptics } = useServices();
  const index = useGuideStore((state) => state.index);
  const updateDraft = useDraftStore((state) => state.updateDraft);
  const source = { title, ...removeBlankRows(body) };
  const reviewed = convertRecipe(source, preferences, index, overrides);

  return {
    reviewed,
    getLineOptions: (line) => ({
      line,
      override: overrides.lines[line.id],
      ...listLineOptions(source, line.id, preferences, index),
    }),
    chooseForLine(line, choice) {
      haptics.playSelection();
      void updateDraft({ overrides: setLineOverride(overrides, line, choice, preferences, index) });
    },
    chooseForStep(step, choice) {
      haptics.playSelection();
      void updateDraft({
        overrides: setStepOverride(overrides, step, choice, { source, reviewed }),
      });
    },
  };
}
