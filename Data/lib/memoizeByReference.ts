/** Caches one result per argument, until the argument is garbage-collected. */
export function memoizeByReference<
  Argument extends object,
  Result extends object,
>(compute: (argument: Argument) => Result): (argument: Argument) => Result {
  const cache = new WeakMap<Argument, Result>();
  return argument => {
    let result = cache.get(argument);
    if (result === undefined) {
      result = compute(argument);
      cache.set(argument, result);
    }
    return result;
  };
}
