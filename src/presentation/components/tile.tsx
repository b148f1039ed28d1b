import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_COLORS, type ColorName, type TileColor, type Tone } from '@presentation/theme/colors';
import { useTheme } from '@presentation/theme/theme';

import { Emoji } from './emoji';
import { Icon, type IconName } from './icon';

const DEFAULT_SIZE = 44;

interface EmojiTileProps {
  emoji: string;
  color: TileColor;
  size?: number;
}

export function EmojiTile({ emoji, color, size = DEFAULT_SIZE }: EmojiTileProps): ReactElement {
  return (
    <Tile color={color} size={size}>
      <Emoji emoji={emoji} size={Math.round(size * 0.54)} />
    </Tile>
  );
}

export function IconTile({
  icon,
  tone = 'primary',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Tile color={background} size={DEFAULT_SIZE}>
      <Icon name={icon} size={22} color={foreground} />
    </Tile>
  );
}

function Tile({
  color,
  size,
  children,
}: PropsWithChildren<{ color: ColorName; size: number }>): ReactElement {
  const { colors } = useTheme();
  const borderRadius = size > DEFAULT_SIZE ? 16 : 12;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[color] },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
