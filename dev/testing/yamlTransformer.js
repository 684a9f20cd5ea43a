const { parse } = require('yaml');

/** Lets a test import a YAML file. Jest caches the result, so the file is parsed once a run. */
module.exports = {
  process: (source) => ({ code: `module.exports = ${JSON.stringify(parse(source))};` }),
};
