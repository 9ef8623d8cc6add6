// Writes the Swift types of the widget timeline. With --check, fails when the committed file differs.

const fs = require('node:fs');
const path = require('node:path');
const { InputData, JSONSchemaInput, quicktype } = require('quicktype-core');
const { schemaForTypeScriptSources } = require('quicktype-typescript-input');

const SOURCE_PATH = 'src/widgets/model.ts';
const OUTPUT_PATH = 'targets/widget/WidgetModel.swift';

const resolvePath = (relativePath) => path.join(__dirname, '..', relativePath);

const generateSwift = async () => {
  const { schema } = schemaForTypeScriptSources([resolvePath(SOURCE_PATH)]);
  const schemaInput = new JSONSchemaInput(undefined);
  await schemaInput.addSource({ name: '', uris: ['#/definitions/'], schema });
  const inputData = new InputData();
  inputData.addInput(schemaInput);

  const { lines } = await quicktype({
    inputData,
    lang: 'swift',
    combineClasses: false,
    rendererOptions: {
      'acronym-style': 'original',
      initializers: false,
      sendable: true,
    },
  });
  const header = `// Generated from ${SOURCE_PATH} by \`npm run generate-widget-types\`. Do not edit.`;
  return [header, '', ...lines.slice(lines.indexOf('import Foundation'))].join(
    '\n',
  );
};

const main = async () => {
  const swift = await generateSwift();
  if (!process.argv.includes('--check')) {
    fs.writeFileSync(resolvePath(OUTPUT_PATH), swift);
  } else if (fs.readFileSync(resolvePath(OUTPUT_PATH), 'utf8') !== swift) {
    console.error(
      `${OUTPUT_PATH} differs from ${SOURCE_PATH}. Run \`npm run generate-widget-types\`.`,
    );
    process.exitCode = 1;
  }
};

void main();
