import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { ColorName } from '@presentation/theme/colors';
import type { TextVariant } from '@presentation/theme/typography';

import { AppText, TextSpan } from '../app-text';

interface IngredientTextProps {
  amountText: string;
  descriptionText: string;
  /** `primary` marks the amount of a replacement. */
  amountColor?: ColorName;
  color?: ColorName;
  variant?: TextVariant;
  style?: StyleProp<TextStyle>;
}

/** A bold amount followed by the ingredient, as one run of text. */
export function IngredientText({
  amountText,
  descriptionText,
  amountColor,
  ...textProps
}: IngredientTextProps): ReactElement {
  return (
    <AppText {...textProps}>
      {amountText !== '' && (
        <TextSpan weight="bold" color={amountColor}>{`${amountText} `}</TextSpan>
      )}
      {descriptionText}
    </AppText>
  );
}
