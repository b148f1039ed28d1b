import { Buffer } from 'node:buffer';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runConvert } from '../run-convert';

const RECIPE_TEXT = 'Cocoa\n\n1 cup milk\n\nWarm the milk.';
const inputDirectory = mkdtempSync(path.join(tmpdir(), 'convert-'));

afterAll(() => rmSync(inputDirectory, { recursive: true }));

function writeInput(name, content) {
  const file = path.join(inputDirectory, name);
  writeFileSync(file, content);
  return file;
}

function runCommand(...commandArguments) {
  const stdout = [];
  const stderr = [];
  const exitCode = runConvert(commandArguments, {
    log: (text) => stdout.push(text),
    error: (text) => stderr.push(text),
  });
  return { exitCode, stdout, stderr };
}

it('prints the recipe as text', () => {
  expect(runCommand(writeInput('cocoa.txt', RECIPE_TEXT))).toEqual({
    exitCode: 0,
    stdout: [expect.stringContaining('1. Warm the milk.')],
    stderr: [],
  });
});

it('prints the documented fields with --json', () => {
  const { stdout } = runCommand('--json', writeInput('cocoa.txt', RECIPE_TEXT));
  expect(Object.keys(JSON.parse(stdout[0]))).toEqual([
    'file',
    'title',
    'original',
    'reviewed',
    'importDurationMs',
    'conversionDurationMs',
  ]);
});

it('applies every --avoid option', () => {
  const { stdout } = runCommand(
    '--json',
    '--avoid',
    'soy,dairy',
    '--avoid',
    'fish',
    writeInput('cocoa.txt', RECIPE_TEXT),
  );
  expect(JSON.parse(stdout[0]).reviewed.groups[0].lines[0].state).toBe('replaced');
});

it('reads an .html file as a page', () => {
  const recipe = {
    '@type': 'Recipe',
    name: 'Tea',
    recipeIngredient: ['1 cup water'],
    recipeInstructions: 'Boil.',
  };
  const file = writeInput(
    'tea.html',
    `<script type="application/ld+json">${JSON.stringify(recipe)}</script>`,
  );
  expect(JSON.parse(runCommand('--json', file).stdout[0]).title).toBe('Tea');
});

it('reports a failed file in order and continues', () => {
  const { stdout } = runCommand(
    '--json',
    writeInput('empty.txt', ''),
    writeInput('cocoa.txt', RECIPE_TEXT),
  );
  expect(stdout.map((line) => JSON.parse(line))).toMatchObject([
    { error: 'the file is empty' },
    { title: 'Cocoa' },
  ]);
});

it('exits with 1 for a missing file', () => {
  expect(runCommand(path.join(inputDirectory, 'missing.txt'))).toEqual({
    exitCode: 1,
    stdout: [],
    stderr: [expect.stringContaining('no such file')],
  });
});

it('refuses text that is not UTF-8', () => {
  const file = writeInput('latin1.txt', Buffer.from('½ cup milk', 'latin1'));
  expect(runCommand(file).stderr).toEqual([expect.stringContaining('utf-8')]);
});

it.each([
  [['--style', 'keto', 'a.txt'], '--style: unknown value "keto"'],
  [['--avoid', 'dairy,egg', 'a.txt'], '--avoid: unknown value "egg"'],
  [['--vegan', 'a.txt'], "Unknown option '--vegan'"],
  [[], 'expected at least one FILE'],
])('exits with 2 for the arguments %j', (commandArguments, expectedMessage) => {
  expect(runCommand(...commandArguments)).toEqual({
    exitCode: 2,
    stdout: [],
    stderr: [expect.stringContaining(expectedMessage)],
  });
});
