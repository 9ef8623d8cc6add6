/**
 * Returns a function of time that calls compute again only once timeMs reaches the
 * result's expiryMs. Calls must be in time order. An event search for each entry
 * would exceed the iOS extension's memory limit.
 */
export const cacheUntilExpiry = <Result extends { expiryMs: number }>(
  compute: (timeMs: number) => Result,
): ((timeMs: number) => Result) => {
  let result: Result | undefined;
  return (timeMs) => {
    if (!result || timeMs >= result.expiryMs) result = compute(timeMs);
    return result;
  };
};
