import { KIBIBYTE } from "@reelhand/models/units";
import { Hono } from "hono";
import { formatClockDuration, formatInstant } from "../clock-format";
import { dropConnection, type FakeApp, type FakeContext, type FakeEnv } from "../fake-server";
import {
	createFakeRelease,
	listReleaseParts,
	recordHistory,
	runAutomaticSearch,
	startFakeDownload,
	stopTrackingDownload,
} from "./downloads";
import {
	createPageResponse,
	createReferenceFields,
	getPageParameters,
	isFlagSet,
	requireFound,
} from "./http";
import type { FakeManager } from "./state";
import {
	createEpisodeResource,
	createQualityResource,
	createTitleResource,
	ENGLISH_LANGUAGE,
} from "./title-resources";
import type { FakeDownload } from "./types";

const TORRENT_BYTES_PER_SECOND = 900 * KIBIBYTE;

const createProgressFields = ({ downloader }: FakeManager, download: FakeDownload): object => {
	const job = downloader.findJob(download.downloadId);
	const { status, protocol, remainingBytes, rejection } = download.fixedStatus ?? {
		status: job && (job.isPaused || downloader.isPaused) ? "paused" : "downloading",
		protocol: "usenet",
		remainingBytes: job?.remainingBytes ?? 0,
	};
	const bytesPerSecond =
		protocol === "torrent" ? TORRENT_BYTES_PER_SECOND : downloader.bytesPerSecond;
	return {
		status,
		protocol,
		sizeleft: remainingBytes,
		timeleft:
			status === "downloading" && bytesPerSecond > 0
				? formatClockDuration(Math.round(remainingBytes / bytesPerSecond), ".")
				: undefined,
		trackedDownloadStatus: rejection ? "warning" : "ok",
		trackedDownloadState: rejection ? "importBlocked" : "downloading",
		statusMessages: rejection ? [{ title: `${download.name}.mkv`, messages: [rejection] }] : [],
		downloadId: status === "delay" ? undefined : download.downloadId,
		downloadClient: protocol === "torrent" ? "qBittorrent" : "SABnzbd",
	};
};

const handleQueuePage = (
	manager: FakeManager,
	context: FakeContext,
): Response | Promise<Response> => {
	const rows = manager.downloads.flatMap((download) =>
		download.rowIds.map((id, index) => ({ id, download, episode: download.episodes[index] })),
	);
	const { page, pageSize } = getPageParameters(context);
	if (manager.faults.dropsLaterQueuePages && page > 1) {
		return dropConnection(context);
	}
	// Past the end, the real servers answer with an earlier page rather than an empty one.
	const servedPage =
		(page - 1) * pageSize >= rows.length ? Math.max(Math.floor(rows.length / pageSize), 1) : page;
	return createPageResponse(
		context,
		rows,
		({ id, download, episode }) => ({
			id,
			title: download.name,
			size: download.sizeBytes,
			quality: createQualityResource(download.quality),
			added: formatInstant(download.addedAt),
			...createProgressFields(manager, download),
			...createReferenceFields(manager, context, download.title, episode),
		}),
		{ page: servedPage, pageSize },
	);
};

const listImportFiles = (manager: FakeManager, download: FakeDownload): object[] =>
	listReleaseParts(download).map((episode, index) => {
		const fileName = `${createFakeRelease(download.title, episode && [episode], download.quality).name}.mkv`;
		const rejection = download.fixedStatus?.rejection;
		return {
			id: download.rowIds[index],
			path: `/data/downloads/${download.name}/${fileName}`,
			relativePath: fileName,
			folderName: download.name,
			size: Math.round(download.sizeBytes / download.rowIds.length),
			[manager.kind]: createTitleResource(manager, download.title.catalog, download.title),
			episodes: episode && [createEpisodeResource(download.title, episode)],
			quality: createQualityResource(download.quality),
			languages: [ENGLISH_LANGUAGE],
			downloadId: download.downloadId,
			rejections: rejection ? [{ reason: rejection, type: "permanent" }] : [],
		};
	});

export const createQueueRoutes = (manager: FakeManager): FakeApp => {
	const getDownload = (context: FakeContext): FakeDownload =>
		requireFound(
			manager.downloads.find((download) =>
				download.rowIds.includes(Number(context.req.param("id"))),
			),
		);
	return new Hono<FakeEnv>()
		.get("/queue", (context) => handleQueuePage(manager, context))
		.delete("/queue/:id", (context) => {
			const download = getDownload(context);
			stopTrackingDownload(manager, download.downloadId);
			const isBlocklisted = isFlagSet(context, "blocklist");
			// Blocklisting marks the download as failed, and by default the real servers remove failed downloads.
			if (isBlocklisted || context.req.query("removeFromClient") !== "false") {
				manager.downloader.removeJob(download.downloadId);
			}
			recordHistory(manager, isBlocklisted ? "downloadFailed" : "downloadIgnored", download);
			if (isBlocklisted && !isFlagSet(context, "skipRedownload")) {
				runAutomaticSearch(manager, download.title, download.episodes);
			}
			return context.body(null);
		})
		.post("/queue/grab/:id", (context) => {
			const download = getDownload(context);
			if (download.fixedStatus?.status !== "delay") {
				return context.body(null, 404);
			}
			stopTrackingDownload(manager, download.downloadId);
			startFakeDownload(manager, download);
			return context.json({});
		})
		.get("/manualimport", (context) => {
			const download = manager.downloads.find(
				({ downloadId }) => downloadId === context.req.query("downloadId"),
			);
			return context.json(download ? listImportFiles(manager, download) : []);
		});
};
