import type { RowList } from "@reelhand/models/collections";
import type { Service } from "@reelhand/models/service";
import { hasErrorKind, ServiceError } from "@reelhand/models/service-error";
import { getTitleKind } from "@reelhand/models/title";
import type { WantedItem, WantedList } from "@reelhand/models/wanted";
import type { ReadConnection, WriteConnection } from "../http/connection";
import { mapRows, readPositiveNumber, readRecord, type WireRecord } from "../wire";
import { getManagerConfig } from "./config";
import { fetchAllManagerRows, queueManagerCommand } from "./requests";
import { mapTitleSummary, readNamedEpisode } from "./title-mapping";

const FIRST_RADARR_VERSION_WITH_WANTED = "Radarr 5.6";

const mapWantedItem = (service: Service, row: WireRecord): WantedItem | null => {
	const id = readPositiveNumber(row.id);
	const title = mapTitleSummary(service, getTitleKind(service) === "movie" ? row : row.series);
	return id && title ? { serviceId: service.id, id, title, episode: readNamedEpisode(row) } : null;
};

export const fetchWanted = async (
	connection: ReadConnection,
	list: WantedList,
): Promise<RowList<WantedItem>> => {
	const { kind, episodeIncludes, wantedSort } = getManagerConfig(connection.service);
	try {
		const rows = await fetchAllManagerRows(
			connection,
			`wanted/${list}`,
			{ ...episodeIncludes, ...wantedSort },
			"lookup",
		);
		// Radarr's missing list includes movies that are not out yet.
		const dueRows = rows.filter(
			(row) => list === "cutoff" || readRecord(row).isAvailable !== false,
		);
		return mapRows(dueRows, (row) => mapWantedItem(connection.service, row));
	} catch (error) {
		throw kind === "movie" && hasErrorKind(error, "notFound")
			? new ServiceError("unsupportedVersion", FIRST_RADARR_VERSION_WITH_WANTED)
			: error;
	}
};

export const startWantedSearch = (connection: WriteConnection, list: WantedList): Promise<void> =>
	queueManagerCommand(connection, {
		name: getManagerConfig(connection.service).wantedSearchCommands[list],
	});
