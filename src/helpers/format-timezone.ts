const FIXED_OFFSET_PATTERN = /^Etc\/GMT([+-])(\d+)$/;
const UTC_PATTERN = /^(Etc\/)?(UTC|UCT|GMT|Universal|Zulu)$/;

/** "New York", "UTC" or "UTC−5". */
export const formatTimezoneName = (timezone: string): string => {
  if (UTC_PATTERN.test(timezone)) return 'UTC';

  const [, sign, hours] = FIXED_OFFSET_PATTERN.exec(timezone) ?? [];
  // IANA's Etc/GMT names use the POSIX sign, which is the opposite of the offset's.
  if (hours) return formatUtcOffset(Number(hours) * (sign === '+' ? -60 : 60));

  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
};

/** "UTC", "UTC+5:30" or "UTC−8". */
export const formatUtcOffset = (offsetMin: number): string => {
  if (offsetMin === 0) return 'UTC';
  const hours = Math.floor(Math.abs(offsetMin) / 60);
  const minutes = Math.round(Math.abs(offsetMin) % 60);
  const minutesText = minutes ? `:${String(minutes).padStart(2, '0')}` : '';
  return `UTC${offsetMin < 0 ? '−' : '+'}${hours}${minutesText}`;
};
