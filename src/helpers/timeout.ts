/** Resolves with null when promise has not settled after timeoutMs. */
export const raceWithTimeout = <Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | null> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
