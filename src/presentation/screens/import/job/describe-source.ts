import type { ImportSource } from '@application/import/import-job';
import { formatCount } from '@domain/text/format-text';

export function describeSource(source: ImportSource): string {
  switch (source.kind) {
    case 'link':
      return `A link to ${new URL(source.url).hostname}`;
    case 'images':
      return formatCount(source.imageUris.length, 'image');
    case 'text':
      return 'Text from another app';
  }
}
