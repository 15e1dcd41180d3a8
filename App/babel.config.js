const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', { alias: { '@app': path.join(__dirname, 'app') } }],
  ],
};
