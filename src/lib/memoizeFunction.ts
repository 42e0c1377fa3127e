/** Caches `create` by its JSON-serialisable arguments. Intl formatters are slow to construct. */
export function memoizeFunction<Arguments extends unknown[], Result>(
  create: (...parameters: Arguments) => Result,
): (...parameters: Arguments) => Result {
  const results = new Map<string, Result>();
  return (...parameters) => {
    const key = JSON.stringify(parameters);
    const result = results.get(key) ?? create(...parameters);
    results.set(key, result);
    return result;
  };
}
