import { useFocusEffect, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { formatStatus, listWarnings } from '@domain/recipe/adaptation-status';
import type { DisplayOptions } from '@domain/recipe/display/adjust-amount';
import { getDisplayTitle, type Recipe } from '@domain/recipe/recipe';
import { getVersionBody, type RecipeVersion } from '@domain/recipe/recipe-version';
import { useServices } from '@presentation/app/app-context';
import { Button, ButtonRow } from '@presentation/components/button';
import { StackHeader } from '@presentation/components/header';
import { IconButton } from '@presentation/components/icon-button';
import { Notice } from '@presentation/components/notice';
import { BottomBar, Screen, ScreenContent } from '@presentation/components/screen';
import { Sheet } from '@presentation/components/sheet/sheet';
import { CurrentConflictNotice } from '@presentation/screens/recipe/current-conflict-notice';
import { useDisplayedRecipe } from '@presentation/screens/recipe/use-displayed-recipe';
import { SPACE } from '@presentation/theme/metrics';

import { CookingStep } from './cooking-step';
import { LineCard } from './line-card';
import { StepProgress } from './step-progress';

type CookingScreenProps = StaticScreenProps<{
  recipeId: string;
  version: RecipeVersion;
  options: DisplayOptions;
}>;

/** Repeats the recipe's warnings, because no step may name the line that they are about. */
function OpeningNotices({
  recipe,
  version,
}: {
  recipe: Recipe;
  version: RecipeVersion;
}): ReactElement {
  const hasWarnings = version === 'current' && listWarnings(recipe).length > 0;
  return (
    <>
      <CurrentConflictNotice recipe={recipe} version={version} />
      {hasWarnings && <Notice tone="warning" message={formatStatus(recipe)} />}
    </>
  );
}

export function CookingScreen({ route }: CookingScreenProps): ReactElement {
  const { recipeId, version, options } = route.params;
  const navigation = useNavigation();
  const { haptics, wakeLock } = useServices();
  const recipe = useDisplayedRecipe(recipeId);
  const [stepIndex, setStepIndex] = useState(0);
  const [isShowingIngredients, setIsShowingIngredients] = useState(false);
  const body = getVersionBody(recipe, version);
  const step = body.steps[stepIndex];
  const isLastStep = stepIndex >= body.steps.length - 1;

  useFocusEffect(wakeLock.acquireLock);

  function showStep(nextIndex: number): void {
    const nextStep = body.steps[nextIndex];
    if (!nextStep) return;
    haptics.playSelection();
    setStepIndex(nextIndex);
    AccessibilityInfo.announceForAccessibility(
      `Step ${nextStep.n}. ${nextStep.text} ${nextStep.flag ?? ''}`,
    );
  }

  function finishCooking(): void {
    haptics.playSuccess();
    navigation.goBack();
  }

  return (
    <Screen>
      <StackHeader title={getDisplayTitle(recipe.title)}>
        <IconButton
          icon="list"
          label="All ingredients"
          onPress={() => setIsShowingIngredients(true)}
        />
      </StackHeader>
      <StepProgress stepIndex={stepIndex} stepCount={body.steps.length} />
      <ScreenContent key={stepIndex} contentContainerStyle={styles.content}>
        {version === 'original' && recipe.reviewed && (
          <Notice tone="warning" message="You're cooking the original, without your swaps." />
        )}
        {stepIndex === 0 && <OpeningNotices recipe={recipe} version={version} />}
        {step && <CookingStep step={step} body={body} options={options} />}
      </ScreenContent>
      <BottomBar>
        <ButtonRow>
          <Button
            label="Previous"
            variant="secondary"
            isDisabled={stepIndex === 0}
            onPress={() => showStep(stepIndex - 1)}
            style={styles.button}
          />
          <Button
            label={isLastStep ? 'Finish' : 'Next'}
            onPress={isLastStep ? finishCooking : () => showStep(stepIndex + 1)}
            style={styles.button}
          />
        </ButtonRow>
      </BottomBar>
      <Sheet
        isVisible={isShowingIngredients}
        title="Ingredients"
        onClose={() => setIsShowingIngredients(false)}
      >
        {body.groups.map(({ id, name, lines }) => (
          <LineCard key={id} title={name} lines={lines} options={options} />
        ))}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.md },
  // Larger than other buttons, for a knuckle or a wet finger.
  button: { minHeight: 64, minWidth: 120 },
});
