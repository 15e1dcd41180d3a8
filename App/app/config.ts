declare const process: { env: { UNLOCK_SERVER_URL?: string } };

/**
 * Babel inlines the variable when the app is bundled. The default never
 * resolves, and metro.config.js fails a release bundle without the variable.
 */
export const UNLOCK_SERVER_URL =
  process.env.UNLOCK_SERVER_URL ?? 'https://unlock.invalid';
