import type { TitleKind } from "@reelhand/models/title";
import { Hono } from "hono";
import { type DEV_PORTS, FAKE_API_KEYS, type FakeServiceName } from "../logins";
import {
	type CatalogTitle,
	createCatalog,
	generateTitles,
	isInitiallyOwned,
} from "./catalog/catalog";
import { createPosterResponse } from "./catalog/posters";
import { seedDownloads, seedLibrary } from "./demo-data";
import { type FakeApp, type FakeEnv, type FakeServer, startFakeServer } from "./fake-server";
import { createManagerApp } from "./manager/app";
import { importCompletedDownloads } from "./manager/downloads";
import { requireFound } from "./manager/http";
import { FakeManager } from "./manager/state";
import { createSabnzbdApp } from "./sabnzbd/app";
import { FakeSabnzbd } from "./sabnzbd/state";
import { createUnraidApp } from "./unraid/app";
import { createFakeUnraid, type FakeUnraid } from "./unraid/state";

const SIMULATION_STEP_MS = 250;
/** The 4K Radarr holds one of this many of the main Radarr's movies. */
const ULTRA_HD_STRIDE = 5;

export type FakeStackOptions = {
	/** Library sizes. They cannot go below the size of the demo library. */
	movieCount?: number;
	seriesCount?: number;
	containerCount?: number;
	seed?: number;
	ports?: Partial<typeof DEV_PORTS>;
};

type FakeService<State> = FakeServer & { state: State };

/** Fake servers that share state, as a real installation's services do. */
export type FakeStack = {
	radarr: FakeService<FakeManager>;
	radarr4k: FakeService<FakeManager>;
	sonarr: FakeService<FakeManager>;
	sabnzbd: FakeService<FakeSabnzbd>;
	unraid: FakeService<FakeUnraid>;
	/** The public artwork host that lookups refer to. */
	images: FakeServer;
	close: () => Promise<void>;
};

const createSizedCatalog = (
	kind: TitleKind,
	librarySize: number,
	seed: number,
): { catalog: CatalogTitle[]; owned: CatalogTitle[] } => {
	const catalog = createCatalog(kind);
	const owned = catalog.filter(isInitiallyOwned);
	const generated = generateTitles(kind, Math.max(0, librarySize - owned.length), seed);
	return { catalog: [...catalog, ...generated], owned: [...owned, ...generated] };
};

const createImageHostApp = (titles: CatalogTitle[]): FakeApp =>
	new Hono<FakeEnv>().get("/poster/:kind/:fileName", (context) => {
		const { kind, fileName } = context.req.param();
		return createPosterResponse(
			requireFound(
				titles.find((title) => title.kind === kind && `${title.externalId}.jpg` === fileName),
			),
		);
	});

/** Makes each of `serversByContainerName` go down and come up with its Unraid container. */
const linkContainers = (
	unraid: FakeUnraid,
	serversByContainerName: Record<string, FakeServer>,
): void => {
	for (const container of unraid.containers) {
		const server = serversByContainerName[container.name];
		if (server) {
			container.port = Number(new URL(server.url).port);
		}
	}
	unraid.onContainerChange = (container) => {
		const server = serversByContainerName[container.name];
		if (server) {
			server.faults.isDown = container.state !== "RUNNING";
		}
	};
};

const startFakeService = async <State>(
	state: State,
	createApp: (state: State) => FakeApp,
	port: number | undefined,
): Promise<FakeService<State>> => ({ ...(await startFakeServer(createApp(state), port)), state });

export const startFakeStack = async ({
	movieCount = 0,
	seriesCount = 0,
	containerCount,
	seed = 1,
	ports = {},
}: FakeStackOptions = {}): Promise<FakeStack> => {
	const movies = createSizedCatalog("movie", movieCount, seed);
	const series = createSizedCatalog("series", seriesCount, seed);
	const images = await startFakeServer(
		createImageHostApp([...movies.catalog, ...series.catalog]),
		ports.images,
	);
	const sabnzbd = await startFakeService(new FakeSabnzbd(), createSabnzbdApp, ports.sabnzbd);
	const unraid = await startFakeService(
		createFakeUnraid(containerCount),
		createUnraidApp,
		ports.unraid,
	);
	const startManager = (
		name: FakeServiceName,
		kind: TitleKind,
		catalog: CatalogTitle[],
	): Promise<FakeService<FakeManager>> =>
		startFakeService(
			new FakeManager(kind, catalog, sabnzbd.state, images.url, FAKE_API_KEYS[name]),
			createManagerApp,
			ports[name],
		);
	const radarr = await startManager("radarr", "movie", movies.catalog);
	const radarr4k = await startManager("radarr4k", "movie", movies.catalog);
	const sonarr = await startManager("sonarr", "series", series.catalog);

	seedLibrary(radarr.state, movies.owned);
	seedLibrary(
		radarr4k.state,
		movies.owned.filter((_, index) => index % ULTRA_HD_STRIDE === 3),
		{ isUltraHd: true },
	);
	seedLibrary(sonarr.state, series.owned);
	seedDownloads(radarr.state, sonarr.state, sabnzbd.state);
	linkContainers(unraid.state, { radarr, "radarr-4k": radarr4k, sonarr, sabnzbd });

	const timer = setInterval(() => {
		sabnzbd.state.advanceTime(SIMULATION_STEP_MS);
		for (const manager of [radarr, radarr4k, sonarr]) {
			importCompletedDownloads(manager.state);
		}
	}, SIMULATION_STEP_MS);

	const servers = { radarr, radarr4k, sonarr, sabnzbd, unraid, images };
	return {
		...servers,
		close: async () => {
			clearInterval(timer);
			await Promise.all(Object.values(servers).map((server) => server.close()));
		},
	};
};
