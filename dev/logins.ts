import { EMPTY_SECRETS, type ServiceType } from "@reelhand/models/service";
import type { ServiceDraft } from "@reelhand/models/service-form";

export const FAKE_SERVICE_NAMES = ["radarr", "radarr4k", "sonarr", "sabnzbd", "unraid"] as const;
export type FakeServiceName = (typeof FAKE_SERVICE_NAMES)[number];

export const FAKE_API_KEYS: Record<FakeServiceName, string> = {
	radarr: "devradarr00000000000000000000001",
	radarr4k: "devradarr4k000000000000000000002",
	sonarr: "devsonarr00000000000000000000003",
	sabnzbd: "devsabnzbd0000000000000000000004",
	unraid: "devunraid00000000000000000000005",
};

/** Appears inside the URLs of history and release responses, as real indexer keys do. */
export const FAKE_INDEXER_KEY = "devindexer0000000000000000000006";

export const FAKE_SERVICES: Record<FakeServiceName, { type: ServiceType; name: string }> = {
	radarr: { type: "movies", name: "Radarr" },
	radarr4k: { type: "movies", name: "Radarr 4K" },
	sonarr: { type: "series", name: "Sonarr" },
	sabnzbd: { type: "downloader", name: "SABnzbd" },
	unraid: { type: "server", name: "Tower" },
};

/** Loopback ports for `npm run dev`. They avoid the products' real ports. */
export const DEV_PORTS = {
	phone: 8081,
	tv: 8082,
	radarr: 17878,
	radarr4k: 17879,
	sonarr: 18989,
	sabnzbd: 18085,
	unraid: 18443,
	images: 18200,
	sync: 18100,
	control: 18000,
};

export const getLoopbackUrl = (port: number): string => `http://127.0.0.1:${port}`;

export const createFakeServiceDraft = (
	serviceName: FakeServiceName,
	baseUrl: string,
): ServiceDraft => ({
	...FAKE_SERVICES[serviceName],
	baseUrl,
	alternateUrl: null,
	certificatePins: [],
	proxyChallenges: [],
	secrets: { ...EMPTY_SECRETS, apiKey: FAKE_API_KEYS[serviceName] },
});
