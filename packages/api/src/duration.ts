import { readString } from "./wire";

// Managers send [d.]hh:mm:ss[.fffffff]. SABnzbd sends [d:]h:mm:ss.
const DURATION_PATTERN = /^(?:(\d{1,6})[.:])?(\d{1,6}):(\d{2}):(\d{2})(?:\.\d+)?$/;

/** Returns null for a missing, malformed or zero duration; the servers send zero for "unknown". */
export const parseDurationSeconds = (value: unknown): number | null => {
	const [, days = 0, hours = 0, minutes = 0, seconds = 0] =
		DURATION_PATTERN.exec(readString(value) ?? "") ?? [];
	return (
		((Number(days) * 24 + Number(hours)) * 60 + Number(minutes)) * 60 + Number(seconds) || null
	);
};
