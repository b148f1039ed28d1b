import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useGuideStore } from '@presentation/app/app-context';
import { Button } from '@presentation/components/button';
import { StackHeader } from '@presentation/components/header';
import { Screen } from '@presentation/components/screen';
import { StateView } from '@presentation/components/state-view';
import { DefaultPreferencesChip } from '@presentation/screens/guide/default-preferences-chip';

import { IngredientContent } from './ingredient-content';

export function IngredientDetailScreen({
  route,
}: StaticScreenProps<{ ingredientId: string }>): ReactElement {
  const navigation = useNavigation();
  const { ingredientId } = route.params;
  const ingredient = useGuideStore((state) => state.index.ingredientsById.get(ingredientId));
  return (
    <Screen shouldAvoidKeyboard>
      <StackHeader>
        <DefaultPreferencesChip />
      </StackHeader>
      {ingredient ? (
        <IngredientContent ingredient={ingredient} />
      ) : (
        <StateView
          icon="library-outline"
          title="This entry has moved"
          message="The guide was just updated. Search for the ingredient again."
        >
          <Button label="Back to the guide" onPress={() => navigation.goBack()} />
        </StateView>
      )}
    </Screen>
  );
}
