// Merges the files of server/api/contract, one for each subject, into server/api/openapi.yaml.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parse, stringify } from 'yaml';

const CONTRACT_DIRECTORY = 'server/api/contract';
const BASE_FILE_NAME = 'base.yaml';

const parseFile = (fileName) => parse(readFileSync(`${CONTRACT_DIRECTORY}/${fileName}`, 'utf8'));

function addEntries(target, entries, fileName) {
  for (const [name, value] of Object.entries(entries)) {
    if (name in target) throw new Error(`${fileName} defines ${name} a second time`);
    target[name] = value;
  }
}

const contract = parseFile(BASE_FILE_NAME);
for (const fileName of readdirSync(CONTRACT_DIRECTORY).sort()) {
  if (fileName === BASE_FILE_NAME) continue;
  const { paths, components } = parseFile(fileName);
  addEntries(contract.paths, paths, fileName);
  addEntries(contract.components.schemas, components.schemas, fileName);
}

writeFileSync(
  'server/api/openapi.yaml',
  `# Generated from contract/ by \`npm run generate\`. Do not edit.\n${stringify(contract)}`,
);
