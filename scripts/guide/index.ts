// Usage: npm run guide:build
import { renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { formatCount } from '@domain/text/format-text';

import { compileGuide } from './compile-guide';
import { readContentFiles } from './content-files';
import { formatAssets } from './format-assets';

const ROOT_DIRECTORY = path.join(__dirname, '..', '..');

function writeFileAtomically(filePath: string, text: string): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, text);
  renameSync(temporaryPath, filePath);
}

function buildGuide(): void {
  const { guide, errors } = compileGuide(readContentFiles(path.join(ROOT_DIRECTORY, 'content')));
  if (!guide || errors.length > 0) {
    errors.forEach((error) => console.error(error));
    console.error(`${formatCount(errors.length, 'error')}; no file was written`);
    process.exitCode = 1;
    return;
  }
  for (const [fileName, text] of Object.entries(formatAssets(guide))) {
    writeFileAtomically(path.join(ROOT_DIRECTORY, 'assets', fileName), text);
  }
  const { version, counts } = guide.meta;
  const termCount = guide.foods.flatMap((food) => food.terms).length;
  console.log(
    `guide version ${version}: ${counts.ingredients} ingredients, ${counts.options} options, ` +
      `${guide.foods.length} foods, ${termCount} terms`,
  );
}

buildGuide();
