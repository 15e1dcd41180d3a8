import vm from 'node:vm';

// What V8 has and Hermes 260318099 lacks, by its lib/VM/JSLib and doc/IntlAPIs.md.
const MISSING_BUILT_INS = [
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'ArrayBuffer.prototype.resize',
  'ArrayBuffer.prototype.transfer',
  'ArrayBuffer.prototype.transferToFixedLength',
  'AsyncDisposableStack',
  'Atomics',
  // Hermes's version ignores the locale, as the inherited one does.
  'BigInt.prototype.toLocaleString',
  'DisposableStack',
  'Float16Array',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  // Android has it, and iOS does not.
  'Intl.NumberFormat.prototype.formatToParts',
  'Intl.NumberFormat.prototype.formatRange',
  'Intl.DateTimeFormat.prototype.formatRange',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'JSON.isRawJSON',
  'JSON.rawJSON',
  'Math.f16round',
  'SharedArrayBuffer',
  'SuppressedError',
  'WebAssembly',
  'console',
];

// Hermes converts the argument to a number, which throws for a bigint.
const NUMBER_FORMAT_SOURCE = `{
  const { prototype } = Intl.NumberFormat;
  const { get } = Object.getOwnPropertyDescriptor(prototype, 'format');
  Object.defineProperty(prototype, 'format', {
    get() {
      return value => get.call(this)(+value);
    },
  });
}`;

const MULTI_BYTE_LEGACY_ENCODING = /^(big5|euc-|gb|iso-2022|shift_jis)/;

/** Returns the global object of a new realm that has Hermes's globals, and none of Node's. */
export function createHermesContext() {
  // A contextified object would intercept, and slow, every access to a global.
  const context = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  MISSING_BUILT_INS.forEach(name => vm.runInContext(`delete ${name}`, context));
  vm.runInContext(NUMBER_FORMAT_SOURCE, context);

  class HermesTextEncoder extends TextEncoder {
    // Node's own array would fail `instanceof Uint8Array` in the bundle.
    override encode(text?: string) {
      return new context.Uint8Array(super.encode(text));
    }
  }

  class HermesTextDecoder extends TextDecoder {
    constructor(...args: ConstructorParameters<typeof TextDecoder>) {
      super(...args);
      if (MULTI_BYTE_LEGACY_ENCODING.test(this.encoding)) {
        throw new RangeError(`Hermes cannot decode ${this.encoding}`);
      }
    }
  }

  Object.assign(context, {
    HermesInternal: { hasPromise: () => true },
    TextDecoder: HermesTextDecoder,
    TextEncoder: HermesTextEncoder,
    atob,
    btoa,
  });
  return context;
}
