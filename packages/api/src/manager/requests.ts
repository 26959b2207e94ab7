import { parseJson } from "@reelhand/models/json";
import type { ApiRequest, RequestParameters } from "../http/api-request";
import type { ReadConnection, WriteConnection } from "../http/connection";
import type { TimeoutKind } from "../http/send-request";
import type { HttpMethod } from "../http/transport";
import { fetchAllRows, type ListPage, PAGE_SIZE } from "../paging";
import { readNumber, readRecord, requireArray, requireValue, type WireRecord } from "../wire";

export const getManagerPath = (route: string): string => `/api/v3/${route}`;

export const fetchManagerJson = async (
	connection: ReadConnection,
	route: string,
	query?: RequestParameters,
	timeoutKind?: TimeoutKind,
): Promise<unknown> => {
	const response = await connection.read({ path: getManagerPath(route), query, timeoutKind });
	return requireValue(parseJson(response.text));
};

/** Resolves to the response's JSON, or to undefined for an empty body. */
export const sendManagerWrite = async (
	connection: WriteConnection,
	method: HttpMethod,
	route: string,
	content: Pick<ApiRequest, "json" | "query"> = {},
): Promise<unknown> => {
	const response = await connection.write({ method, path: getManagerPath(route), ...content });
	return parseJson(response.text);
};

/** Resolves when the manager has queued `command`, not when it has run it. */
export const queueManagerCommand = async (
	connection: WriteConnection,
	command: WireRecord,
): Promise<void> => {
	await sendManagerWrite(connection, "POST", "command", { json: command });
};

export const fetchManagerPage = async (
	connection: ReadConnection,
	route: string,
	query: RequestParameters,
	timeoutKind?: TimeoutKind,
): Promise<ListPage> => {
	const { page, totalRecords, records } = readRecord(
		await fetchManagerJson(connection, route, query, timeoutKind),
	);
	return {
		pageNumber: requireValue(readNumber(page)),
		totalCount: requireValue(readNumber(totalRecords)),
		rows: requireArray(records),
	};
};

export const fetchAllManagerRows = (
	connection: ReadConnection,
	route: string,
	query: RequestParameters,
	timeoutKind?: TimeoutKind,
): Promise<unknown[]> =>
	fetchAllRows({
		idField: "id",
		fetchPage: (page) =>
			fetchManagerPage(connection, route, { ...query, page, pageSize: PAGE_SIZE }, timeoutKind),
	});
