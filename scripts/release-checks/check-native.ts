import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './android-checks';
import { reportResults } from './check-result';
import { checkIosProject } from './ios-checks';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'plugins', 'assets/images'];

/** Prebuild rewrites package.json, so it runs on a copy of its inputs. */
function generateNativeProjects(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS)
    cpSync(input, path.join(outputDirectory, input), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(outputDirectory, 'node_modules'));
  execFileSync(
    'npm',
    ['run', '--silent', 'expo', '--', 'prebuild', outputDirectory, '--no-install'],
    { stdio: 'pipe', encoding: 'utf8' },
  );
}

async function checkNativeProjects(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'spoonswap-prebuild-'));
  try {
    generateNativeProjects(outputDirectory);
    reportResults([
      ...checkIosProject(path.join(outputDirectory, 'ios')),
      ...(await checkAndroidProject(path.join(outputDirectory, 'android'))),
    ]);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

void checkNativeProjects();
