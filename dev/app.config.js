const appJson = require('../app.json');

/** Makes an asset path in `app.json` relative to this directory, which is its own project root. */
function rebaseAssetPath(_key, value) {
  return typeof value === 'string' && value.startsWith('./assets/') ? `.${value}` : value;
}

const { expo } = JSON.parse(JSON.stringify(appJson), rebaseAssetPath);

module.exports = { ...expo, platforms: [...expo.platforms, 'web'], web: { output: 'single' } };
