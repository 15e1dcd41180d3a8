/**
 * Caches the text of each primitive value for one export. Without a JIT,
 * `weakMapMemoize` costs as much per call as the formatting that it would save.
 */
export function memoizeFormatter<Value>(
  formatValue: (value: Value) => string,
): (value: Value) => string {
  const texts = new Map<Value, string>();
  return value => {
    let text = texts.get(value);
    if (text === undefined) {
      text = formatValue(value);
      texts.set(value, text);
    }
    return text;
  };
}
