import { HTTPException } from "hono/http-exception";
import type { FakeContext } from "../fake-server";
import type { FakeManager } from "./state";
import { createEpisodeResource, createTitleResource } from "./title-resources";
import type { FakeEpisode, FakeTitle } from "./types";

const DEFAULT_PAGE_SIZE = 10;

export const isFlagSet = (context: FakeContext, name: string): boolean =>
	context.req.query(name) === "true";

export const requireFound = <Value>(value: Value | undefined): Value => {
	if (value === undefined) {
		throw new HTTPException(404, { res: Response.json({ message: "NotFound" }, { status: 404 }) });
	}
	return value;
};

export const getPageParameters = (context: FakeContext): { page: number; pageSize: number } => ({
	page: Number(context.req.query("page") ?? 1),
	pageSize: Number(context.req.query("pageSize") ?? DEFAULT_PAGE_SIZE),
});

export const createPageResponse = <Row>(
	context: FakeContext,
	rows: Row[],
	createResource: (row: Row) => object,
	{ page, pageSize } = getPageParameters(context),
): Response =>
	context.json({
		page,
		pageSize,
		sortKey: context.req.query("sortKey"),
		sortDirection: context.req.query("sortDirection") ?? "descending",
		totalRecords: rows.length,
		records: rows.slice((page - 1) * pageSize, page * pageSize).map(createResource),
	});

/** Returns a record's title and episode ids, and the nested resources that the request asked for. */
export const createReferenceFields = (
	manager: FakeManager,
	context: FakeContext,
	title: FakeTitle,
	episode: FakeEpisode | undefined,
): object => {
	const isMovie = manager.kind === "movie";
	return {
		[`${manager.kind}Id`]: title.id,
		episodeId: episode?.id,
		[manager.kind]: isFlagSet(context, isMovie ? "includeMovie" : "includeSeries")
			? createTitleResource(manager, title.catalog, title)
			: undefined,
		episode:
			episode && isFlagSet(context, "includeEpisode")
				? createEpisodeResource(title, episode)
				: undefined,
	};
};
