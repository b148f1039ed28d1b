import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@presentation/components/button';

/** The alternative to a source that cannot be used. */
export function PasteTextButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Paste text"
      variant="secondary"
      onPress={() => navigation.dispatch(StackActions.replace('PasteText'))}
    />
  );
}
