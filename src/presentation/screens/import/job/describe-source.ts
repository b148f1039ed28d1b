import type { ImportSource } from '@application/import/import-job';
import { getSourceLink } from '@domain/recipe/source-link';
import { formatCount } from '@domain/text/format-text';

export const SOURCE_ICONS = {
  link: 'link-outline',
  images: 'scan-outline',
  text: 'document-text-outline',
} as const;

export function describeSource(source: ImportSource): string {
  switch (source.kind) {
    case 'link':
      return `A link to ${getSourceLink(source.url)?.host ?? 'a website'}`;
    case 'images':
      return formatCount(source.imageUris.length, 'image');
    case 'text':
      return 'Recipe text';
  }
}
