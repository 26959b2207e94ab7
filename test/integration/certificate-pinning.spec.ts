import { createPinningTransport } from "@reelhand/api/http/pinning-transport";
import { editTitles, fetchPosterBytes } from "@reelhand/api/manager/library";
import { fetchServiceVersion } from "@reelhand/api/service-client";
import {
	findUnacceptedCertificate,
	testConnection,
} from "@reelhand/state/services/connection-test";
import { describe, expect, it } from "vitest";
import { createFakeServiceDraft } from "../../dev/logins";
import { createManagerApp } from "../../dev/servers/manager/app";
import { requireItem } from "../../dev/servers/random";
import { createNodePinnedClient, startSelfSignedServer } from "../support/pinned-https";
import { carriesApiKey } from "../support/requests";
import { connectTo, createTestDevice } from "../support/test-device";
import { closeAfterTest, startTestStack } from "../support/test-servers";

const transport = createPinningTransport(createNodePinnedClient());

const startPinnedRadarr = async () => {
	const { radarr } = await startTestStack();
	const server = await closeAfterTest(startSelfSignedServer(createManagerApp(radarr.state)));
	const { runtime } = createTestDevice({ transport });
	const draft = createFakeServiceDraft("radarr", server.url);
	const certificate = requireItem(await findUnacceptedCertificate(runtime, draft));
	const certificatePins = [{ origin: certificate.origin, fingerprint: certificate.fingerprint }];
	return {
		radarr,
		server,
		runtime,
		certificate,
		certificatePins,
		draft: { ...draft, certificatePins },
	};
};

describe("a self-signed certificate", () => {
	it("is refused without a pin", async () => {
		const { server } = await startPinnedRadarr();
		await expect(
			fetchServiceVersion(connectTo("radarr", server.url, { transport })),
		).rejects.toMatchObject({ kind: "unreachable" });
		expect(server.requestPaths).toEqual([]);
	});

	it("has its fingerprint read without a request", async () => {
		const { server, certificate } = await startPinnedRadarr();
		expect(certificate).toEqual({
			origin: server.url,
			fingerprint: expect.stringMatching(/^[0-9a-f]{64}$/),
			replacesPin: false,
		});
		expect(server.requestPaths).toEqual([]);
	});

	it("is accepted once pinned", async () => {
		const { runtime, draft } = await startPinnedRadarr();
		expect(await testConnection(runtime, draft)).toEqual({ version: "6.0.4.10291" });
	});

	it("serves artwork once pinned", async () => {
		const { server, certificatePins } = await startPinnedRadarr();
		expect(
			(await fetchPosterBytes(connectTo("radarr", server.url, { transport, certificatePins }), 1))
				.length,
		).toBeGreaterThan(1000);
	});

	it("carries a request body once pinned", async () => {
		const { radarr, server, certificatePins } = await startPinnedRadarr();
		await editTitles(connectTo("radarr", server.url, { transport, certificatePins }), [1], {
			qualityProfileId: 5,
		});
		expect(radarr.state.titles.get(1)?.qualityProfileId).toBe(5);
	});

	it("is refused before any request if it changes", async () => {
		const { server, runtime, draft } = await startPinnedRadarr();
		server.replaceCertificate();
		expect((await testConnection(runtime, draft)).error?.kind).toBe("certificateChanged");
		expect(server.requestPaths).toEqual([]);
	});

	it("is offered as a replacement if it changes", async () => {
		const { server, runtime, draft } = await startPinnedRadarr();
		server.replaceCertificate();
		expect(await findUnacceptedCertificate(runtime, draft)).toMatchObject({ replacesPin: true });
	});

	it("is not trusted through a pin for another port", async () => {
		const { server, certificate } = await startPinnedRadarr();
		const certificatePins = [
			{ origin: "https://127.0.0.1:1", fingerprint: certificate.fingerprint },
		];
		await expect(
			fetchServiceVersion(connectTo("radarr", server.url, { transport, certificatePins })),
		).rejects.toMatchObject({ kind: "unreachable" });
	});

	it("is preferred to a working plain-HTTP address", async () => {
		const { radarr, server, certificatePins } = await startPinnedRadarr();
		await fetchServiceVersion(
			connectTo("radarr", radarr.url, { alternateUrl: server.url, transport, certificatePins }),
		);
		expect(radarr.requests.filter(carriesApiKey)).toEqual([]);
	});
});
