const fs = require('node:fs');
const path = require('node:path');
const babelJest = require('babel-jest');

/** Renames the file into place, so that no other worker reads a partial one. */
function writeFileAtomically(filePath, text) {
  const temporaryPath = `${filePath}.${process.pid}`;
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(temporaryPath, text);
  fs.renameSync(temporaryPath, filePath);
}

/**
 * Wraps babel-jest in a cache that projects with equal `babelOptions` share.
 * Jest's own cache is per project, so each would compile the same modules.
 */
function createTransformer(babelOptions) {
  const transformer = babelJest.createTransformer(babelOptions);
  return {
    ...transformer,
    process(sourceText, sourcePath, options) {
      const cacheKey = transformer.getCacheKey(sourceText, sourcePath, {
        ...options,
        configString: '',
      });
      const { cache, cacheDirectory } = options.config;
      const cachePath = path.join(cacheDirectory, 'shared-babel', cacheKey);
      if (cache && fs.existsSync(cachePath)) {
        return JSON.parse(fs.readFileSync(cachePath, 'utf8'));
      }
      const result = transformer.process(sourceText, sourcePath, options);
      writeFileAtomically(cachePath, JSON.stringify(result));
      return result;
    },
  };
}

module.exports = { createTransformer };
