import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Notice } from '@presentation/components/notice';

/** Only Safari sends the page itself with its link. */
const MESSAGE =
  Platform.OS === 'ios'
    ? "If a site's link can't be read, share it from Safari. Safari sends the page as you see it."
    : "If a site's link can't be read, select the recipe in your browser and share the selected text.";

export function BrowserTip(): ReactElement {
  return <Notice tone="info" message={MESSAGE} />;
}
