// Exports the release bundles for iOS and Android, and fails if one contains a module from dev/.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];

function readExportedJson(relativePath) {
  return JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${relativePath}`, 'utf8'));
}

// Minification and Hermes bytecode would take most of the time, and add or remove no module.
execSync(`expo export --source-maps --no-minify --no-bytecode --output-dir ${OUTPUT_DIRECTORY}`, {
  stdio: 'inherit',
});

const { fileMetadata } = readExportedJson('metadata.json');
for (const platform of PLATFORMS) {
  const { sources } = readExportedJson(`${fileMetadata[platform].bundle}.map`);
  assert.ok(sources.includes('/App.js'), `the ${platform} source map does not list /App.js`);

  const devModules = sources.filter((source) => source.startsWith('/dev/'));
  assert.deepEqual(devModules, [], `the ${platform} bundle contains ${devModules.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
