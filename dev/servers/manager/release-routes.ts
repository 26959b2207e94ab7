import { DAY_MS } from "@reelhand/models/units";
import { Hono } from "hono";
import { FAKE_INDEXER_KEY } from "../../logins";
import { formatInstant } from "../clock-format";
import type { FakeApp, FakeContext, FakeEnv } from "../fake-server";
import { createFakeRelease, startFakeDownload } from "./downloads";
import { selectSeasonEpisodes } from "./episode-routes";
import { requireFound } from "./http";
import type { FakeManager } from "./state";
import { createQualityResource } from "./title-resources";
import type { FakeRelease } from "./types";

const RELEASE_VARIANTS = [
	{ quality: "Bluray-1080p", sizeFactor: 7.4, score: 1650, ageDays: 12 },
	{ quality: "WEBDL-1080p", sizeFactor: 3.6, score: 1200, ageDays: 30 },
	{ quality: "WEBRip-1080p", sizeFactor: 1.5, score: 0, ageDays: 2, seeders: 84 },
	{
		quality: "Remux-2160p",
		sizeFactor: 41,
		score: 3100,
		ageDays: 9,
		rejection: "Remux-2160p is not wanted in profile",
	},
	{
		quality: "HDTV-720p",
		sizeFactor: 0.8,
		score: -200,
		ageDays: 55,
		seeders: 0,
		rejection: "Not enough seeders: 0. Minimum seeders: 1",
	},
];

const findSearchTarget = (
	manager: FakeManager,
	context: FakeContext,
): Pick<FakeRelease, "title" | "episodes"> | undefined => {
	const { movieId, seriesId, seasonNumber, episodeId } = context.req.query();
	if (episodeId) {
		const { title, episode } = requireFound(
			manager.listEpisodes().find((match) => match.episode.id === Number(episodeId)),
		);
		return { title, episodes: [episode] };
	}
	// Sonarr ignores `seriesId` without `seasonNumber`.
	const title = manager.titles.get(
		Number(manager.kind === "movie" ? movieId : seasonNumber && seriesId),
	);
	return title && { title, episodes: selectSeasonEpisodes(title, seasonNumber) };
};

export const createReleaseRoutes = (manager: FakeManager): FakeApp =>
	new Hono<FakeEnv>()
		.get("/release", (context) => {
			const target = findSearchTarget(manager, context);
			if (!target) {
				return context.json([]);
			}
			return context.json(
				RELEASE_VARIANTS.map(({ quality, sizeFactor, score, ageDays, seeders, rejection }) => {
					const release = createFakeRelease(target.title, target.episodes, quality, sizeFactor);
					const guid = `https://indexer.example/details/${manager.generateRecordId()}?apikey=${FAKE_INDEXER_KEY}`;
					const isTorrent = seeders !== undefined;
					manager.searchResults.set(guid, release);
					return {
						guid,
						seeders,
						title: release.name,
						size: release.sizeBytes,
						quality: createQualityResource(quality),
						customFormatScore: score,
						publishDate: formatInstant(Date.now() - ageDays * DAY_MS),
						protocol: isTorrent ? "torrent" : "usenet",
						indexerId: isTorrent ? 2 : 1,
						indexer: isTorrent ? "Seedling" : "NewsHarbour",
						approved: !rejection,
						rejections: rejection ? [rejection] : [],
					};
				}),
			);
		})
		.post("/release", async (context) => {
			const body = await context.req.json<{ guid: string }>();
			startFakeDownload(manager, requireFound(manager.searchResults.get(body.guid)));
			return context.json(body);
		});
