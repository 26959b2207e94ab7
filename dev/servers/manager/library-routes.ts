import { gzipSync } from "node:zlib";
import { Hono } from "hono";
import { createPosterResponse } from "../catalog/posters";
import type { FakeApp, FakeContext, FakeEnv } from "../fake-server";
import { runAutomaticSearch } from "./downloads";
import { requireFound } from "./http";
import { FAKE_QUALITY_PROFILES, type FakeManager, memoizeByRevision } from "./state";
import { createLibraryResource, createTitleResource } from "./title-resources";
import type { FakeTitle, FakeTitleSettings } from "./types";

type AddBody = Partial<FakeTitleSettings> & {
	tmdbId?: number;
	tvdbId?: number;
	title?: string;
	addOptions?: { monitor?: string; searchForMovie?: boolean; searchForMissingEpisodes?: boolean };
};

type EditorBody = Partial<FakeTitleSettings> & {
	movieIds?: number[];
	seriesIds?: number[];
	applyTags?: string;
	moveFiles?: boolean;
};

const validateAdd = (manager: FakeManager, body: AddBody, isDuplicate: boolean): object[] => {
	const isMovie = manager.kind === "movie";
	const rules: [
		hasFailed: boolean,
		propertyName: string,
		errorCode: string,
		errorMessage: string,
	][] = [
		[
			isDuplicate,
			isMovie ? "TmdbId" : "TvdbId",
			isMovie ? "MovieExistsValidator" : "SeriesExistsValidator",
			`This ${manager.kind} has already been added`,
		],
		[
			!FAKE_QUALITY_PROFILES.some(({ id }) => id === body.qualityProfileId),
			"QualityProfileId",
			"QualityProfileExistsValidator",
			"Quality Profile does not exist",
		],
		[
			!manager.rootFolderPaths.includes(body.rootFolderPath ?? ""),
			"RootFolderPath",
			"RootFolderExistsValidator",
			`Root folder '${body.rootFolderPath}' does not exist`,
		],
		[!isMovie && !body.title, "Title", "NotEmptyValidator", "'Title' must not be empty."],
	];
	return rules
		.filter(([hasFailed]) => hasFailed)
		.map(([, propertyName, errorCode, errorMessage]) => ({
			propertyName,
			errorCode,
			errorMessage,
			severity: "error",
		}));
};

const handleAdd = async (manager: FakeManager, context: FakeContext): Promise<Response> => {
	const body = await context.req.json<AddBody>();
	const externalId = (manager.kind === "movie" ? body.tmdbId : body.tvdbId) ?? 0;
	const isDuplicate = manager.findTitle(externalId) !== undefined;
	if (isDuplicate && manager.faults.answersDuplicateWith409) {
		return context.json({ message: "constraint failed: UNIQUE constraint failed" }, 409);
	}
	const failures = validateAdd(manager, body, isDuplicate);
	if (failures.length > 0) {
		return context.json(failures, 400);
	}
	const title = manager.addTitle(
		requireFound(manager.catalog.find((catalog) => catalog.externalId === externalId)),
		body,
	);
	if (manager.kind === "series" && body.addOptions?.monitor === "none") {
		title.monitored = false;
	}
	if (
		title.monitored &&
		(body.addOptions?.searchForMovie || body.addOptions?.searchForMissingEpisodes)
	) {
		runAutomaticSearch(manager, title);
	}
	return context.json(createLibraryResource(manager, title), 201);
};

const applyTagEdit = (currentTags: number[], tags: number[], mode = "add"): number[] => {
	if (mode === "replace") {
		return tags;
	}
	return mode === "remove"
		? currentTags.filter((tag) => !tags.includes(tag))
		: [...new Set([...currentTags, ...tags])];
};

const handleEdit = async (manager: FakeManager, context: FakeContext): Promise<Response> => {
	const {
		movieIds,
		seriesIds,
		tags,
		applyTags,
		moveFiles: _moveFiles,
		...settings
	} = await context.req.json<EditorBody>();
	const titles = (movieIds ?? seriesIds ?? []).map((id) => requireFound(manager.titles.get(id)));
	for (const title of titles) {
		Object.assign(title, settings, tags && { tags: applyTagEdit(title.tags, tags, applyTags) });
	}
	return context.json(
		titles.map((title) => createTitleResource(manager, title.catalog, title)),
		202,
	);
};

export const createLibraryRoutes = (manager: FakeManager): FakeApp => {
	const serializeTitles = (): string =>
		JSON.stringify(
			Array.from(manager.titles.values(), (title) => createLibraryResource(manager, title)),
			null,
			2,
		);
	const getCompressedLibrary = memoizeByRevision(
		manager,
		() => new Uint8Array(gzipSync(serializeTitles(), { level: 1 })),
	);
	const getTitle = (context: FakeContext): FakeTitle =>
		requireFound(manager.titles.get(Number(context.req.param("id"))));

	const handleList = (context: FakeContext): Response => {
		const externalId = context.req.query(manager.kind === "movie" ? "tmdbId" : "tvdbId");
		if (externalId) {
			const title = manager.findTitle(Number(externalId));
			return context.json(title ? [createLibraryResource(manager, title)] : []);
		}
		context.header("Content-Type", "application/json");
		if (!context.req.header("Accept-Encoding")?.includes("gzip")) {
			return context.body(serializeTitles());
		}
		return context.body(getCompressedLibrary(), 200, { "Content-Encoding": "gzip" });
	};

	return new Hono<FakeEnv>()
		.get(`/${manager.kind}`, handleList)
		.post(`/${manager.kind}`, (context) => handleAdd(manager, context))
		.put(`/${manager.kind}/editor`, (context) => handleEdit(manager, context))
		.delete(`/${manager.kind}/editor`, async (context) => {
			const { movieIds, seriesIds } = await context.req.json<EditorBody>();
			for (const id of movieIds ?? seriesIds ?? []) {
				manager.removeTitle(id);
			}
			return context.json({});
		})
		.get(`/${manager.kind}/:id{[0-9]+}`, (context) =>
			context.json(createLibraryResource(manager, getTitle(context))),
		)
		.get("/mediacover/:id/:fileName", (context) => createPosterResponse(getTitle(context).catalog))
		.delete(`/${manager.kind === "movie" ? "moviefile" : "episodefile"}/:id`, (context) => {
			const owners = [...manager.titles.values()].flatMap((title) => [title, ...title.episodes]);
			requireFound(
				owners.find((owner) => owner.file?.id === Number(context.req.param("id"))),
			).file = null;
			return context.body(null);
		});
};
