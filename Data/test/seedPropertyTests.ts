// The factory runs on import, so a test file without properties does not load the library.
jest.mock('fast-check', () => {
  const fc = jest.requireActual('fast-check');
  fc.configureGlobal({ seed: 20_270_107 });
  return fc;
});
