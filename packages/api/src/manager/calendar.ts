import type { CalendarEntry } from "@reelhand/models/calendar";
import type { RowList } from "@reelhand/models/collections";
import type { Service } from "@reelhand/models/service";
import { DAY_MS } from "@reelhand/models/units";
import type { ReadConnection } from "../http/connection";
import { mapRows, readTimestamp, type WireRecord } from "../wire";
import { getManagerConfig } from "./config";
import { fetchManagerJson } from "./requests";
import { hasMovieFile, mapTitleSummary, readNamedEpisode, readReleaseDates } from "./title-mapping";

const mapMovieEntries = (service: Service, row: WireRecord): CalendarEntry[] | null => {
	const title = mapTitleSummary(service, row);
	return (
		title &&
		readReleaseDates(row).map((release) => ({
			kind: "movie",
			title,
			release,
			hasFile: hasMovieFile(row),
		}))
	);
};

const mapEpisodeEntries = (service: Service, row: WireRecord): CalendarEntry[] | null => {
	const title = mapTitleSummary(service, row.series);
	const episode = readNamedEpisode(row);
	const airsAt = readTimestamp(row.airDateUtc);
	return title && episode && airsAt !== null
		? [{ kind: "series", title, episode, airsAt, hasFile: row.hasFile === true }]
		: null;
};

/** Fetches `month` (`yyyy-MM`) with a day's margin on both sides, which covers it in every time zone. */
export const fetchCalendarMonth = async (
	connection: ReadConnection,
	month: string,
): Promise<RowList<CalendarEntry>> => {
	const { kind, episodeIncludes } = getManagerConfig(connection.service);
	const monthStart = Date.parse(`${month}-01T00:00:00Z`);
	const rows = await fetchManagerJson(
		connection,
		"calendar",
		{
			...episodeIncludes,
			start: new Date(monthStart - DAY_MS).toISOString(),
			end: new Date(monthStart + 32 * DAY_MS).toISOString(),
		},
		"lookup",
	);
	const mapEntries = kind === "movie" ? mapMovieEntries : mapEpisodeEntries;
	const { items, skippedCount } = mapRows(rows, (row) => mapEntries(connection.service, row));
	return { items: items.flat(), skippedCount };
};
