import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.resolve(__dirname, '../scripts/check-bundles.js');

interface BundleFixture {
  /** Source text by module path. */
  modules?: Record<string, string>;
  bytecodeBytes?: number;
  assetBytes?: number;
}

let exportDirectory: string;

const writeFile = (name: string, content: string | Buffer) =>
  fs.writeFileSync(path.join(exportDirectory, name), content);

/** Returns the platform's entry of metadata.json. */
const writeBundle = (
  platform: string,
  {
    modules = { '/index.ts': '' },
    bytecodeBytes = 1,
    assetBytes = 1,
  }: BundleFixture,
) => {
  const sourceMap = {
    sources: Object.keys(modules),
    sourcesContent: Object.values(modules),
  };
  writeFile(`${platform}.hbc`, Buffer.alloc(bytecodeBytes));
  writeFile(`${platform}.hbc.map`, JSON.stringify(sourceMap));
  writeFile(`${platform}.png`, Buffer.alloc(assetBytes));
  return { bundle: `${platform}.hbc`, assets: [{ path: `${platform}.png` }] };
};

const runCheck = (android: BundleFixture) => {
  const fileMetadata = {
    ios: writeBundle('ios', {}),
    android: writeBundle('android', android),
  };
  writeFile('metadata.json', JSON.stringify({ fileMetadata }));
  return spawnSync(process.execPath, [SCRIPT_PATH, exportDirectory], {
    encoding: 'utf8',
  });
};

const matchFailure = (message: string) => ({
  status: 1,
  stderr: expect.stringContaining(message),
});

beforeEach(() => {
  exportDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'moonvane-export-'));
});

afterEach(() => fs.rmSync(exportDirectory, { recursive: true }));

describe('check-bundles', () => {
  it('passes at the size limits', () => {
    expect(
      runCheck({ bytecodeBytes: 5_000_000, assetBytes: 4_500_000 }).status,
    ).toBe(0);
  });

  it('fails above the bytecode limit', () => {
    expect(runCheck({ bytecodeBytes: 5_000_001 })).toMatchObject(
      matchFailure('android bytecode'),
    );
  });

  it('fails above the asset limit', () => {
    expect(runCheck({ assetBytes: 4_500_001 })).toMatchObject(
      matchFailure('android assets'),
    );
  });

  it.each([
    '/dev/scenarios.ts',
    '/test/fakes/clock.ts',
    '/e2e/finder.ts',
    '/benchmarks/index.ts',
    '/node_modules/suncalc/index.js',
    '/node_modules/astronomy-engine/astronomy.js',
  ])('fails on the module %s', (modulePath) => {
    expect(
      runCheck({ modules: { '/index.ts': '', [modulePath]: '' } }),
    ).toMatchObject(matchFailure(modulePath));
  });

  it.each(['./test/rows.json', '@test/rows.json'])(
    'fails on an import of %s',
    (specifier) => {
      const modules = { '/index.ts': `import rows from '${specifier}';` };

      expect(runCheck({ modules })).toMatchObject(
        matchFailure('/test/rows.json'),
      );
    },
  );

  it("passes a library's own dev directory", () => {
    const modules = {
      '/index.ts': '',
      '/node_modules/library/dev/index.js': '',
    };

    expect(runCheck({ modules }).status).toBe(0);
  });

  it('fails when the source map uses another path format', () => {
    expect(runCheck({ modules: { 'index.ts': '' } })).toMatchObject(
      matchFailure('entry point'),
    );
  });
});
