/** Checks the iOS and Android bundles that `npm run export:native` writes to dist/. */
const fs = require('node:fs');
const path = require('node:path');

const PLATFORMS = ['ios', 'android'];
const BYTES_PER_MB = 1_000_000;
const BYTECODE_LIMIT_MB = 5;
const ASSET_LIMIT_MB = 4.5;

/** Source map paths start with a slash at the project root. */
const DEVELOPMENT_MODULE_PATTERN =
  /^\/(dev|test|e2e|benchmarks)\/|\/node_modules\/(suncalc|astronomy-engine)\//;

const JSON_SPECIFIER_PATTERN = /(?<=['"])(\.\.?|@test)\/[^'"]+\.json(?=['"])/g;

const exportDirectory = path.resolve(process.argv[2] ?? 'dist');

const readJson = (relativePath) =>
  JSON.parse(fs.readFileSync(path.join(exportDirectory, relativePath), 'utf8'));

const getSizeMb = (relativePaths) =>
  relativePaths.reduce(
    (sum, relativePath) =>
      sum + fs.statSync(path.join(exportDirectory, relativePath)).size,
    0,
  ) / BYTES_PER_MB;

/** Prints the size and returns the error messages. */
const checkSize = (label, sizeMb, limitMb) => {
  const summary = `${label}: ${sizeMb.toFixed(2)} MB (limit ${limitMb} MB)`;
  console.log(summary);
  return sizeMb > limitMb ? [`${summary} exceeds the limit`] : [];
};

const resolveSpecifier = (specifier, importerPath) =>
  specifier.startsWith('@test/')
    ? specifier.replace('@test/', '/test/')
    : path.posix.join(path.posix.dirname(importerPath), specifier);

/** A Hermes source map omits JSON modules, so they are found through their importers. */
const listModules = ({ sources, sourcesContent }) =>
  sources.flatMap((sourcePath, index) => {
    const specifiers =
      sourcesContent[index]?.match(JSON_SPECIFIER_PATTERN) ?? [];
    return [
      sourcePath,
      ...specifiers.map((specifier) => resolveSpecifier(specifier, sourcePath)),
    ];
  });

/** Returns the error messages. */
const checkModules = (platform, modulePaths) => {
  // If the path format changed, the pattern would match nothing and pass every bundle.
  if (!modulePaths.includes('/index.ts')) {
    return [
      `${platform} source map does not list the entry point as /index.ts`,
    ];
  }
  return modulePaths
    .filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map(
      (modulePath) =>
        `${platform} bundle contains the development module ${modulePath}`,
    );
};

const { fileMetadata } = readJson('metadata.json');

const errors = PLATFORMS.flatMap((platform) => {
  const { bundle, assets } = fileMetadata[platform];
  return [
    ...checkSize(
      `${platform} bytecode`,
      getSizeMb([bundle]),
      BYTECODE_LIMIT_MB,
    ),
    ...checkSize(
      `${platform} assets`,
      getSizeMb(assets.map((asset) => asset.path)),
      ASSET_LIMIT_MB,
    ),
    ...checkModules(platform, listModules(readJson(`${bundle}.map`))),
  ];
});

errors.forEach((error) => console.error(error));
process.exitCode = errors.length > 0 ? 1 : 0;
