import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

interface PageImageProps {
  uri: string;
  resizeMode: 'contain' | 'cover';
}

/** Fills its parent. `resizeMethod` keeps Android from decoding each photo at full size. */
export function PageImage({ uri, resizeMode }: PageImageProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      resizeMode={resizeMode}
      resizeMethod="resize"
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    />
  );
}
