import type { TitleKind } from "@reelhand/models/title";
import { Hono } from "hono";
import type { FakeApp, FakeEnv } from "../fake-server";
import {
	createFakeRelease,
	importFakeDownload,
	runAutomaticSearch,
	startFakeDownload,
} from "./downloads";
import { selectSeasonEpisodes } from "./episode-routes";
import { requireFound } from "./http";
import type { FakeManager } from "./state";
import { isBelowCutoff } from "./title-resources";

type ImportFile = {
	downloadId: string;
	movieId?: number;
	seriesId?: number;
	episodeIds?: number[];
};

type CommandBody = {
	name: string;
	movieIds?: number[];
	seriesId?: number;
	seasonNumber?: number;
	episodeIds?: number[];
	files?: ImportFile[];
};

type CommandHandler = (manager: FakeManager, body: CommandBody) => void;

const searchSeries: CommandHandler = (manager, { seriesId = 0, seasonNumber }) => {
	const title = requireFound(manager.titles.get(seriesId));
	runAutomaticSearch(manager, title, selectSeasonEpisodes(title, seasonNumber));
};

const searchMissing: CommandHandler = (manager) => {
	for (const title of [...manager.titles.values()].filter(({ monitored }) => monitored)) {
		runAutomaticSearch(manager, title);
	}
};

const searchUpgrades: CommandHandler = (manager) => {
	for (const title of manager.titles.values()) {
		const episodes = title.episodes.filter((episode) => isBelowCutoff(episode.file));
		if (isBelowCutoff(title.file) || episodes.length > 0) {
			startFakeDownload(manager, createFakeRelease(title, episodes));
		}
	}
};

const SHARED_COMMANDS: Record<string, CommandHandler> = {
	Backup: (manager) => {
		manager.backups.push({
			id: manager.generateRecordId(),
			type: "manual",
			createdAt: Date.now(),
			apiKey: manager.apiKey,
		});
	},
	ManualImport: (manager, { files = [] }) => {
		const { downloads } = manager;
		for (const file of files) {
			const download = requireFound(
				downloads.find(({ downloadId }) => downloadId === file.downloadId),
			);
			const title = requireFound(manager.titles.get(file.movieId ?? file.seriesId ?? 0));
			importFakeDownload(manager, {
				...download,
				title,
				episodes: title.episodes.filter(({ id }) => file.episodeIds?.includes(id)),
			});
		}
	},
};

const COMMAND_HANDLERS: Record<TitleKind, Record<string, CommandHandler>> = {
	movie: {
		...SHARED_COMMANDS,
		MoviesSearch: (manager, { movieIds = [] }) => {
			for (const id of movieIds) {
				runAutomaticSearch(manager, requireFound(manager.titles.get(id)));
			}
		},
		MissingMoviesSearch: searchMissing,
		CutoffUnmetMoviesSearch: searchUpgrades,
	},
	series: {
		...SHARED_COMMANDS,
		SeriesSearch: searchSeries,
		SeasonSearch: searchSeries,
		EpisodeSearch: (manager, { episodeIds = [] }) => {
			for (const { title, episode } of manager
				.listEpisodes()
				.filter((match) => episodeIds.includes(match.episode.id))) {
				runAutomaticSearch(manager, title, [episode]);
			}
		},
		MissingEpisodeSearch: searchMissing,
		CutoffUnmetEpisodeSearch: searchUpgrades,
	},
};

export const createCommandRoutes = (manager: FakeManager): FakeApp =>
	new Hono<FakeEnv>().post("/command", async (context) => {
		const body = await context.req.json<CommandBody>();
		const handleCommand = COMMAND_HANDLERS[manager.kind][body.name];
		if (!handleCommand) {
			return context.json({ message: "Sequence contains no matching element" }, 500);
		}
		handleCommand(manager, body);
		return context.json({ id: manager.generateRecordId(), name: body.name, status: "queued" }, 201);
	});
