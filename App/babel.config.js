module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Makes import() a deferred require. Metro's development server would request
    // a module outside App/ at a URL that it cannot resolve.
    '@babel/plugin-transform-dynamic-import',
    ['module-resolver', { cwd: __dirname, alias: { '@app': './app' } }],
    [
      'transform-inline-environment-variables',
      { include: ['UNLOCK_SERVER_URL'] },
    ],
  ],
};
