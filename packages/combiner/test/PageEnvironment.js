const { TestEnvironment } = require('jest-environment-jsdom');

// jsdom omits these, or has a version that Node's own modules do not accept.
const NODE_GLOBALS = [
  'AbortController',
  'AbortSignal',
  'ArrayBuffer',
  'Blob',
  'File',
  'ReadableStream',
  'Response',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
  'Uint8Array',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'setImmediate',
  'setInterval',
  'setTimeout',
  'structuredClone',
];

/** Runs the page in jsdom, and its real server in the same test. */
module.exports = class PageEnvironment extends TestEnvironment {
  customExportConditions = ['node'];

  async setup() {
    await super.setup();
    for (const name of NODE_GLOBALS) this.global[name] = globalThis[name];
    this.global.jsdom = this.dom;
    this.global.HTMLDialogElement.prototype.showModal = function () {
      this.open = true;
    };
    this.global.HTMLDialogElement.prototype.close = function () {
      this.open = false;
    };
    this.global.fetch = (url, init) =>
      fetch(new URL(url, this.global.location.href), init);
  }
};
