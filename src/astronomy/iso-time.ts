export const toIsoTime = (timeMs: number): string =>
  new Date(timeMs).toISOString();

export const toEventIsoTime = (
  event: { timeMs: number } | undefined,
): string | null => (event ? toIsoTime(event.timeMs) : null);
