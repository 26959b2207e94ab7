export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const KIBIBYTE = 1024;
export const MEBIBYTE = 1024 * KIBIBYTE;
export const GIBIBYTE = 1024 * MEBIBYTE;

/** Returns `part / total` in the range 0-100, rounded to one decimal. A `total` of 0 gives 0. */
export const calculatePercent = (part: number, total: number): number =>
	total > 0 ? Math.min(100, Math.max(0, Math.round((part / total) * 1000) / 10)) : 0;
