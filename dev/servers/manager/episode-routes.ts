import { Hono } from "hono";
import type { FakeApp, FakeEnv } from "../fake-server";
import { isFlagSet, requireFound } from "./http";
import type { FakeManager } from "./state";
import { createEpisodeResource, createLibraryResource } from "./title-resources";
import type { FakeEpisode, FakeTitle, FakeTitleSettings } from "./types";

type SeriesBody = Partial<FakeTitleSettings> & {
	path?: string;
	seasons?: { seasonNumber: number; monitored: boolean }[];
};

const setFakeSeasonMonitored = (
	title: FakeTitle,
	seasonNumber: number,
	monitored: boolean,
): void => {
	if (title.unmonitoredSeasons.has(seasonNumber) !== monitored) {
		return;
	}
	if (monitored) {
		title.unmonitoredSeasons.delete(seasonNumber);
	} else {
		title.unmonitoredSeasons.add(seasonNumber);
	}
	for (const episode of title.episodes.filter(
		(candidate) => candidate.seasonNumber === seasonNumber,
	)) {
		episode.monitored = monitored;
	}
};

export const selectSeasonEpisodes = (
	title: FakeTitle,
	seasonNumber: string | number | undefined,
): FakeEpisode[] =>
	title.episodes.filter(
		(episode) => seasonNumber === undefined || episode.seasonNumber === Number(seasonNumber),
	);

export const createEpisodeRoutes = (manager: FakeManager): FakeApp =>
	new Hono<FakeEnv>()
		.get("/episode", (context) => {
			const { seriesId, seasonNumber } = context.req.query();
			if (!seriesId) {
				return context.json({ message: "seriesId or episodeIds must be provided" }, 400);
			}
			const title = requireFound(manager.titles.get(Number(seriesId)));
			return context.json(
				selectSeasonEpisodes(title, seasonNumber).map((episode) =>
					createEpisodeResource(title, episode, isFlagSet(context, "includeEpisodeFile")),
				),
			);
		})
		.put("/episode/monitor", async (context) => {
			const { episodeIds, monitored } = await context.req.json<{
				episodeIds: number[];
				monitored: boolean;
			}>();
			const matches = manager
				.listEpisodes()
				.filter(({ episode }) => episodeIds.includes(episode.id));
			for (const { episode } of matches) {
				episode.monitored = monitored;
			}
			return context.json(
				matches.map(({ title, episode }) => createEpisodeResource(title, episode)),
				202,
			);
		})
		.put("/series/:id{[0-9]+}", async (context) => {
			const title = requireFound(manager.titles.get(Number(context.req.param("id"))));
			// The record is replaced, so an omitted setting returns to its default.
			const {
				path,
				qualityProfileId,
				monitored = false,
				seasonFolder = false,
				seriesType = "standard",
				tags = [],
				seasons = [],
			} = await context.req.json<SeriesBody>();
			if (!path || !qualityProfileId) {
				return context.json(
					[{ propertyName: "Path", errorMessage: "'Path' must not be empty." }],
					400,
				);
			}
			Object.assign(title, { qualityProfileId, monitored, seasonFolder, seriesType, tags });
			for (const season of seasons) {
				setFakeSeasonMonitored(title, season.seasonNumber, season.monitored);
			}
			return context.json(createLibraryResource(manager, title), 202);
		});
