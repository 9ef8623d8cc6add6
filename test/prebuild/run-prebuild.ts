import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const EXCLUDED_ENTRIES = [
  '.expo',
  '.git',
  'android',
  'coverage',
  'dev',
  'dist',
  'docs',
  'ios',
  'node_modules',
  'screenshots',
  'test-results',
];

export interface PrebuildOutput {
  /** Returns the absolute path of a file of the temporary project. */
  resolvePath(relativePath: string): string;
  readText(relativePath: string): string;
  /** Deletes the temporary project. */
  remove(): void;
}

const copyProject = (outputDirectory: string): void => {
  fs.cpSync(PROJECT_DIRECTORY, outputDirectory, {
    recursive: true,
    filter: (source) =>
      !EXCLUDED_ENTRIES.includes(path.relative(PROJECT_DIRECTORY, source)),
  });
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
};

/** Runs `expo prebuild` offline in a temporary copy of the project. Call remove() in afterAll. */
export const runPrebuild = (platform: 'ios' | 'android'): PrebuildOutput => {
  const outputDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'moonvane-prebuild-'),
  );
  const resolvePath = (relativePath: string) =>
    path.join(outputDirectory, relativePath);
  const remove = () => fs.rmSync(outputDirectory, { recursive: true });

  try {
    copyProject(outputDirectory);
    execFileSync(
      process.execPath,
      [
        resolvePath('node_modules/expo/bin/cli'),
        'prebuild',
        '--no-install',
        '--platform',
        platform,
      ],
      {
        cwd: outputDirectory,
        env: {
          ...process.env,
          CI: '1',
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
        },
        stdio: 'pipe',
      },
    );
  } catch (error) {
    remove();
    throw error;
  }

  return {
    resolvePath,
    readText: (relativePath) =>
      fs.readFileSync(resolvePath(relativePath), 'utf8'),
    remove,
  };
};
