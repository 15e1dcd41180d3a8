import { transformFileSync } from '@babel/core';

import { resolvePath } from './projectFiles';

function setServerUrl(serverUrl) {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    UNLOCK_SERVER_URL: serverUrl,
  });
}

function loadMetroConfig(serverUrl) {
  setServerUrl(serverUrl);
  jest.resetModules();
  return jest.requireActual('../../metro.config');
}

function getTransformOptions(serverUrl, { dev }) {
  const { transformer } = loadMetroConfig(serverUrl);
  return transformer.getTransformOptions(['index.js'], { dev });
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('UNLOCK_SERVER_URL', () => {
  it('is inlined into config.ts', () => {
    setServerUrl('https://inlined.invalid');
    const { code } = transformFileSync(resolvePath('app/config.ts'), {
      cwd: resolvePath(),
    });
    expect(code).toContain('https://inlined.invalid');
    expect(code).not.toContain('process.env');
  });

  it('invalidates the transform cache when it changes', () => {
    expect(loadMetroConfig('https://first.invalid').cacheVersion).not.toBe(
      loadMetroConfig('https://second.invalid').cacheVersion,
    );
  });

  it.each([
    undefined,
    '',
    'http://unlock.invalid',
    'unlock.invalid',
    'https://',
  ])('fails a release bundle when it is %p', async serverUrl => {
    await expect(
      getTransformOptions(serverUrl, { dev: false }),
    ).rejects.toThrow('UNLOCK_SERVER_URL must be an https:// URL');
  });

  it('allows a release bundle when it is HTTPS', async () => {
    expect(
      await getTransformOptions('https://unlock.invalid', { dev: false }),
    ).toMatchObject({
      transform: { inlineRequires: true },
    });
  });

  it.each([undefined, 'http://localhost:3000'])(
    'allows a development bundle when it is %p',
    async serverUrl => {
      expect(
        await getTransformOptions(serverUrl, { dev: true }),
      ).toHaveProperty('transform');
    },
  );
});
