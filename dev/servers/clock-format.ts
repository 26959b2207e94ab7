import { DAY_MS, SECOND_MS } from "@reelhand/models/units";

/** Formats a duration as `hh:mm:ss`, prefixed from one day on with the days and `daySeparator`. */
export const formatClockDuration = (seconds: number, daySeparator: string): string => {
	const dayCount = Math.floor((seconds * SECOND_MS) / DAY_MS);
	const clock = new Date(seconds * SECOND_MS).toISOString().slice(11, 19);
	return dayCount > 0 ? `${dayCount}${daySeparator}${clock}` : clock;
};

/** Formats an instant in whole seconds, as Radarr and Sonarr do. */
export const formatInstant = (time: number): string =>
	new Date(time).toISOString().replace(/\.\d+Z$/, "Z");
