import { Hono } from "hono";
import { FAKE_INDEXER_KEY } from "../../logins";
import { getUtcMidnight } from "../catalog/catalog";
import { formatInstant } from "../clock-format";
import type { FakeApp, FakeContext, FakeEnv } from "../fake-server";
import { createPageResponse, createReferenceFields, isFlagSet } from "./http";
import { type FakeManager, isEpisodeMissing, memoizeByRevision } from "./state";
import {
	createEpisodeResource,
	createLibraryResource,
	createQualityResource,
	createTitleResource,
	getMovieReleaseTimes,
	isBelowCutoff,
} from "./title-resources";
import type { FakeFile, FakeHistoryEvent } from "./types";

/** A monitored movie or episode, as the calendar and the Wanted lists select it. */
type MonitoredItem = {
	releaseTimes: number[];
	isMissing: boolean;
	file: FakeFile | null;
	createResource: (context: FakeContext) => object;
};

const listMonitoredItems = (manager: FakeManager): MonitoredItem[] =>
	[...manager.titles.values()]
		.filter((title) => title.monitored)
		.flatMap((title): MonitoredItem[] => {
			if (manager.kind === "movie") {
				return [
					{
						releaseTimes: Object.values(getMovieReleaseTimes(title.catalog)),
						isMissing: !title.file,
						file: title.file,
						createResource: () => createLibraryResource(manager, title),
					},
				];
			}
			return title.episodes
				.filter((episode) => episode.monitored)
				.map((episode) => ({
					releaseTimes: [episode.airsAt],
					isMissing: isEpisodeMissing(episode),
					file: episode.file,
					createResource: (context) => ({
						...createEpisodeResource(title, episode),
						series: isFlagSet(context, "includeSeries")
							? createTitleResource(manager, title.catalog, title)
							: undefined,
					}),
				}));
		});

export const createActivityRoutes = (manager: FakeManager): FakeApp => {
	const listMissing = memoizeByRevision(manager, () =>
		listMonitoredItems(manager).filter((item) => item.isMissing),
	);
	const listEvents = (): FakeHistoryEvent[] =>
		[...manager.history].sort((first, second) => second.occurredAt - first.occurredAt);
	const createEventResource = (
		context: FakeContext,
		{ id, eventType, occurredAt, release, episode }: FakeHistoryEvent,
	): object => ({
		id,
		eventType,
		date: formatInstant(occurredAt),
		sourceTitle: release.name,
		quality: createQualityResource(release.quality),
		data: {
			size: String(release.sizeBytes),
			downloadUrl: `https://indexer.example/get/${id}?apikey=${FAKE_INDEXER_KEY}`,
			message: eventType === "downloadFailed" ? "Manually marked as failed" : undefined,
		},
		...createReferenceFields(manager, context, release.title, episode),
	});
	return new Hono<FakeEnv>()
		.get("/history", (context) =>
			createPageResponse(context, listEvents(), (event) => createEventResource(context, event)),
		)
		.get(`/history/${manager.kind}`, (context) => {
			const titleId = Number(context.req.query(`${manager.kind}Id`));
			return context.json(
				listEvents()
					.filter((event) => event.release.title.id === titleId)
					.map((event) => createEventResource(context, event)),
			);
		})
		.get("/wanted/missing", (context) =>
			createPageResponse(context, listMissing(), (item) => item.createResource(context)),
		)
		.get("/wanted/cutoff", (context) =>
			createPageResponse(
				context,
				listMonitoredItems(manager).filter((item) => isBelowCutoff(item.file)),
				(item) => item.createResource(context),
			),
		)
		.get("/calendar", (context) => {
			const { start = formatInstant(getUtcMidnight(0)), end = formatInstant(getUtcMidnight(2)) } =
				context.req.query();
			const [startTime, endTime] = [Date.parse(start), Date.parse(end)];
			const items = listMonitoredItems(manager).filter((item) =>
				item.releaseTimes.some((time) => time >= startTime && time <= endTime),
			);
			return context.json(items.map((item) => item.createResource(context)));
		});
};
