import type { EatingStyle } from '@domain/diet/preferences';
import type { AvoidableTag } from '@domain/diet/tags';

export const STYLE_EMOJI: Record<EatingStyle, string> = {
  none: '🍽️',
  vegan: '🌱',
  vegetarian: '🥕',
  pescatarian: '🐟',
};

export const TAG_EMOJI: Record<AvoidableTag, string> = {
  gluten: '🌾',
  dairy: '🥛',
  eggs: '🥚',
  nuts: '🌰',
  peanuts: '🥜',
  soy: '🫘',
  sesame: '🥯',
  fish: '🐟',
  shellfish: '🦐',
  alcohol: '🍷',
};
