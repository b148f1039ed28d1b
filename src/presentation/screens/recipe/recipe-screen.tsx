import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DisplayOptions, DisplayUnits } from '@domain/recipe/display/adjust-amount';
import { scaleYield } from '@domain/recipe/display/scale-yield';
import { getDisplayTitle } from '@domain/recipe/recipe';
import { getCurrentBody, getVersionBody, type RecipeVersion } from '@domain/recipe/recipe-version';
import { usePreferencesStore } from '@presentation/app/app-context';
import { Button } from '@presentation/components/button';
import { SafetyBanner } from '@presentation/components/recipe/safety-banner';
import { BottomBar } from '@presentation/components/screen';
import { SectionHeading } from '@presentation/components/section-heading';
import { SegmentedControl } from '@presentation/components/segmented-control';
import { TextButton } from '@presentation/components/text-button';
import { SPACE } from '@presentation/theme/metrics';

import { CoverLayout } from './cover-layout';
import { CurrentConflictNotice } from './current-conflict-notice';
import { DirectionList } from './direction-list';
import { DisplayControls } from './display-controls';
import { IngredientChecklist } from './ingredient-checklist';
import { RecipeMenu } from './recipe-menu';
import { RecipeSummary } from './recipe-summary';
import { useDisplayedRecipe } from './use-displayed-recipe';
import { useRecipeActions } from './use-recipe-actions';

export function RecipeScreen({ route }: StaticScreenProps<{ recipeId: string }>): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const recipe = useDisplayedRecipe(route.params.recipeId);
  const preferences = usePreferencesStore((state) => state.preferences);
  const { editRecipe } = useRecipeActions(recipe);
  const [version, setVersion] = useState<RecipeVersion>('current');
  const [factor, setFactor] = useState(1);
  const [chosenUnits, setChosenUnits] = useState<DisplayUnits | null>(null);
  const body = getVersionBody(recipe, version);
  const isAdapted = body === recipe.reviewed;
  // Replacements are stored in the cook's units, so the lines beside them default to the same.
  const defaultUnits = isAdapted ? recipe.prefsUsed.units : 'as-written';
  const options: DisplayOptions = { factor, units: chosenUnits ?? defaultUnits };
  const yieldSuffix = recipe.yieldText ? ` · ${scaleYield(recipe.yieldText, factor)}` : '';
  const hasSteps = body.steps.length > 0;

  return (
    <>
      <CoverLayout title={getDisplayTitle(recipe.title)} controls={<RecipeMenu recipe={recipe} />}>
        <RecipeSummary recipe={recipe} version={version} />
        {getCurrentBody(recipe) !== recipe.original && (
          <SegmentedControl
            label="Version"
            segments={[
              { value: 'current', label: recipe.reviewed ? 'Adapted' : 'Edited' },
              { value: 'original', label: 'Original' },
            ]}
            value={version}
            onChange={setVersion}
          />
        )}
        <CurrentConflictNotice recipe={recipe} version={version}>
          {isAdapted && (
            <TextButton
              label="Edit for my preferences"
              icon="create-outline"
              color="text"
              onPress={() => editRecipe(preferences)}
              style={styles.noticeAction}
            />
          )}
        </CurrentConflictNotice>
        {!recipe.reviewed && (
          <Button
            label="Adapt this recipe"
            icon="swap-horizontal"
            variant="secondary"
            onPress={editRecipe}
          />
        )}
        <SectionHeading title={`Ingredients${yieldSuffix}`} />
        <DisplayControls
          options={options}
          onChangeFactor={setFactor}
          onChangeUnits={setChosenUnits}
        />
        <IngredientChecklist groups={body.groups} options={options} />
        {hasSteps && <DirectionList steps={body.steps} options={options} />}
      </CoverLayout>
      <SafetyBanner style={!hasSteps && { paddingBottom: insets.bottom + SPACE.sm }} />
      {hasSteps && (
        <BottomBar>
          <Button
            label="Start cooking"
            icon="play"
            onPress={() =>
              navigation.navigate('Cooking', { recipeId: recipe.id, version, options })
            }
          />
        </BottomBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  noticeAction: { marginBottom: -SPACE.sm },
});
