import { Dimensions } from 'react-native';

const SCALED_PROPERTIES = ['font-size', 'line-height'];

/**
 * Imitates the phone's text size setting, which a browser lacks. It ignores
 * `maxFontSizeMultiplier`, so headers and tabs are larger here than on a phone.
 */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (dimension) => ({ ...getDimensions(dimension), fontScale });

  const rules = Array.from(document.styleSheets).flatMap((sheet) => Array.from(sheet.cssRules));
  for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
    for (const property of SCALED_PROPERTIES) {
      const value = style.getPropertyValue(property);
      if (value.endsWith('px')) style.setProperty(property, `${parseFloat(value) * fontScale}px`);
    }
  }
}
