const path = require('node:path');

const escapeRegExp = require('lodash/escapeRegExp');

const IGNORED_DIRECTORIES = ['server', 'build'];

/** Applies the settings that the production and the dev bundle have in common. */
function applySharedMetroConfig(config) {
  const ignoredPatterns = IGNORED_DIRECTORIES.map(
    (name) => new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`),
  );
  config.resolver.blockList = [...config.resolver.blockList, ...ignoredPatterns];
  // Inline requires evaluate a module on first use, which keeps unopened screens out of start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { applySharedMetroConfig };
