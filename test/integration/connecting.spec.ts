import { fetchPosterBytes } from "@reelhand/api/manager/library";
import { startManagerBackup } from "@reelhand/api/manager/system";
import { fetchServiceVersion } from "@reelhand/api/service-client";
import type { ServiceSecrets } from "@reelhand/models/service";
import { ServiceError } from "@reelhand/models/service-error";
import { SECOND_MS } from "@reelhand/models/units";
import { findProxyChallenges } from "@reelhand/state/services/connection-test";
import { checkService } from "@reelhand/state/services/status";
import { Hono, type MiddlewareHandler } from "hono";
import { basicAuth } from "hono/basic-auth";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { createFakeServiceDraft, FAKE_API_KEYS, FAKE_SERVICE_NAMES } from "../../dev/logins";
import {
	dropConnection,
	type FakeEnv,
	type FakeServer,
	startFakeServer,
} from "../../dev/servers/fake-server";
import { createManagerApp } from "../../dev/servers/manager/app";
import { PROXY_HEADERS, requireProxyHeaders, startProxy } from "../support/proxy";
import { carriesApiKey, isWriteRequest, listWrites, overrideResponse } from "../support/requests";
import { connectTo, createTestDevice } from "../support/test-device";
import {
	closeAfterTest,
	startConnectedDevice,
	startStubServer,
	startTestStack,
} from "../support/test-servers";

const SECRETS = { basicUser: "owner", basicPassword: "p/a@s:ß#", headers: PROXY_HEADERS };

const expectNoSecrets = (server: FakeServer) => {
	expect(server.requests.length).toBeGreaterThan(0);
	expect(JSON.stringify(server.requests)).not.toMatch(
		/authorization|x-api-key|apikey|marked-client/i,
	);
};

/** Connects as the service form does, which first records how the proxy asks for credentials. */
const connectThroughProxy = async (url: string, secrets: Partial<ServiceSecrets>) => {
	const draft = createFakeServiceDraft("radarr", url);
	const proxyChallenges = await findProxyChallenges(createTestDevice().runtime, {
		...draft,
		secrets: { ...draft.secrets, ...secrets },
	});
	return connectTo("radarr", url, { secrets, proxyChallenges });
};

describe("testing a connection", () => {
	it.each([
		["radarr", "6.0.4.10291"],
		["sonarr", "4.0.19.2979"],
		["sabnzbd", "3.7.1"],
		["unraid", "7.3.2"],
	] as const)("reads the version of %s", async (name, expectedVersion) => {
		const stack = await startTestStack();
		expect(await fetchServiceVersion(connectTo(name, stack[name].url))).toBe(expectedVersion);
	});

	it.each(FAKE_SERVICE_NAMES)("reports a wrong key for %s", async (name) => {
		const stack = await startTestStack();
		await expect(
			fetchServiceVersion(connectTo(name, stack[name].url, { secrets: { apiKey: "wrong" } })),
		).rejects.toMatchObject({ kind: "authentication" });
	});

	it("names Sonarr when it answers in place of Radarr", async () => {
		const { sonarr } = await startTestStack();
		await expect(
			fetchServiceVersion(connectTo("sonarr", sonarr.url, { type: "movies" })),
		).rejects.toMatchObject({ kind: "wrongProduct", detail: "Sonarr" });
	});

	it("reports a web page for a wrong URL base", async () => {
		const { radarr } = await startTestStack();
		await expect(
			fetchServiceVersion(connectTo("radarr", `${radarr.url}/wrong`)),
		).rejects.toMatchObject({ kind: "htmlResponse" });
	});

	it("reports a web page for a redirect to a sign-in page", async () => {
		const server = await startStubServer((context) => context.redirect("/login?returnUrl=%2F"));
		await expect(fetchServiceVersion(connectTo("radarr", server.url))).rejects.toMatchObject({
			kind: "htmlResponse",
		});
	});

	it("follows the redirect to an omitted URL base", async () => {
		const { radarr } = await startTestStack();
		const app = new Hono<FakeEnv>()
			.route("/radarr", createManagerApp(radarr.state))
			.all("*", (context) => context.redirect(`/radarr${context.req.path}`, 307));
		const server = await closeAfterTest(startFakeServer(app));
		expect(await fetchServiceVersion(connectTo("radarr", server.url))).toBe("6.0.4.10291");
	});

	it("does not follow a redirect to another origin", async () => {
		const { radarr, radarr4k } = await startTestStack();
		radarr.faults.intercept = (request) =>
			carriesApiKey(request)
				? Response.redirect(radarr4k.url + request.url.pathname, 307)
				: undefined;
		await expect(fetchServiceVersion(connectTo("radarr", radarr.url))).rejects.toMatchObject({
			kind: "redirect",
			detail: radarr4k.url,
		});
		expect(radarr4k.requests).toEqual([]);
	});

	it.each([
		[
			"Access denied - Hostname verification failed: https://sabnzbd.org/hostname-check",
			"hostnameRejected",
		],
		["External internet access denied - https://sabnzbd.org/access-denied", "externalAccessDenied"],
	])("tells SABnzbd's refusal %j from a wrong key", async (text, kind) => {
		const server = await startStubServer((context) => context.html(text, 403));
		await expect(fetchServiceVersion(connectTo("sabnzbd", server.url))).rejects.toMatchObject({
			kind,
		});
	});

	it("times out a status call after 10 seconds", async () => {
		const { radarr } = await startTestStack();
		radarr.faults.delayMs = 11 * SECOND_MS;
		await expect(fetchServiceVersion(connectTo("radarr", radarr.url))).rejects.toMatchObject({
			kind: "timeout",
		});
	});

	it("removes a secret that the server echoes in an error", async () => {
		const { radarr } = await startTestStack();
		overrideResponse(radarr, carriesApiKey, { message: `Bad key ${FAKE_API_KEYS.radarr}` }, 500);
		await expect(fetchServiceVersion(connectTo("radarr", radarr.url))).rejects.toMatchObject({
			detail: "Bad key •••",
		});
	});
});

describe("proxies", () => {
	const startRadarrProxy = async (guard: MiddlewareHandler) =>
		closeAfterTest(startProxy(createManagerApp((await startTestStack()).radarr.state), guard));
	const basicGuard = basicAuth({ username: SECRETS.basicUser, password: SECRETS.basicPassword });

	it("asks for a user and password after a Basic challenge", async () => {
		const proxy = await startRadarrProxy(basicGuard);
		await expect(fetchServiceVersion(connectTo("radarr", proxy.url))).rejects.toMatchObject({
			kind: "basicAuthRequired",
		});
	});

	it("connects with a password of reserved and non-ASCII characters", async () => {
		const proxy = await startRadarrProxy(basicGuard);
		expect(await fetchServiceVersion(await connectThroughProxy(proxy.url, SECRETS))).toBe(
			"6.0.4.10291",
		);
	});

	it("blames the proxy, not the key, for missing headers", async () => {
		const proxy = await startRadarrProxy(requireProxyHeaders);
		await expect(fetchServiceVersion(connectTo("radarr", proxy.url))).rejects.toMatchObject({
			kind: "proxyDenied",
		});
	});

	it("loads a poster through a proxy that needs two headers", async () => {
		const proxy = await startRadarrProxy(requireProxyHeaders);
		const bytes = await fetchPosterBytes(
			await connectThroughProxy(proxy.url, { headers: PROXY_HEADERS }),
			1,
		);
		expect([...bytes.subarray(0, 2)]).toEqual([0xff, 0xd8]);
	});
});

describe("two addresses", () => {
	it.each(["baseUrl", "alternateUrl"])(
		"uses the other address while the %s has not answered",
		async (deadField) => {
			const { radarr } = await startTestStack();
			const silentServer = await startStubServer(() => new Promise(() => {}));
			const connection = connectTo("radarr", radarr.url, {
				alternateUrl: radarr.url,
				[deadField]: silentServer.url,
			});
			// With the timeout's timer frozen, the call can succeed only by not waiting for it.
			vi.useFakeTimers({ toFake: ["setTimeout"] });
			onTestFinished(() => void vi.useRealTimers());
			expect(await fetchServiceVersion(connection)).toBe("6.0.4.10291");
		},
	);

	it("fails a read over to the other address", async () => {
		const { radarr } = await startTestStack();
		const alternate = await closeAfterTest(startFakeServer(createManagerApp(radarr.state)));
		const connection = connectTo("radarr", radarr.url, { alternateUrl: alternate.url });
		alternate.faults.isDown = true;
		await fetchServiceVersion(connection);
		[radarr.faults.isDown, alternate.faults.isDown] = [true, false];
		expect(await fetchServiceVersion(connection)).toBe("6.0.4.10291");
	});

	it("does not repeat a failed write at the other address", async () => {
		const { radarr } = await startTestStack();
		const alternate = await closeAfterTest(startFakeServer(createManagerApp(radarr.state)));
		for (const server of [radarr, alternate]) {
			server.faults.intercept = (request, context) =>
				isWriteRequest(request) ? dropConnection(context) : undefined;
		}
		await expect(
			startManagerBackup(connectTo("radarr", radarr.url, { alternateUrl: alternate.url })),
		).rejects.toBeInstanceOf(ServiceError);
		expect([...listWrites(radarr), ...listWrites(alternate)]).toHaveLength(1);
	});
});

describe("another device at a plain-HTTP address", () => {
	const RESPONSES: Record<string, () => Response> = {
		"a web page": () => new Response("<html>Printer</html>"),
		JSON: () => Response.json({ status: "ok" }),
		"a 404": () => new Response("Not found", { status: 404 }),
		"a 403": () => new Response("<html>Router</html>", { status: 403 }),
		"a Basic challenge": () =>
			new Response(null, { status: 401, headers: { "WWW-Authenticate": 'Basic realm="router"' } }),
		"a captive portal": () => Response.redirect("http://portal.invalid/"),
	};

	it.each(
		FAKE_SERVICE_NAMES.flatMap((name) =>
			Object.keys(RESPONSES).map((answer) => ({ name, answer })),
		),
	)("gets no secret of $name when it answers with $answer", async ({ name, answer }) => {
		const otherDevice = await startStubServer(RESPONSES[answer]);
		await expect(
			fetchServiceVersion(connectTo(name, otherDevice.url, { secrets: SECRETS })),
		).rejects.toBeInstanceOf(ServiceError);
		expectNoSecrets(otherDevice);
	});

	it("gets no secret for a challenge that differs from the proxy's", async () => {
		const server = await startStubServer(
			() =>
				new Response(null, { status: 401, headers: { "WWW-Authenticate": 'Basic realm="home"' } }),
		);
		const connection = await connectThroughProxy(server.url, SECRETS);
		server.faults.intercept = RESPONSES["a Basic challenge"];
		await expect(fetchServiceVersion(connection)).rejects.toMatchObject({
			kind: "unverifiedAddress",
		});
		expectNoSecrets(server);
	});

	it("gets no secret after the phone changes networks", async () => {
		const { stack, runtime, services, setOnline } = await startConnectedDevice("radarr");
		await checkService(runtime, services.radarr.id);
		stack.radarr.requests.length = 0;
		stack.radarr.faults.intercept = RESPONSES.JSON;
		setOnline(true);
		await checkService(runtime, services.radarr.id);
		expectNoSecrets(stack.radarr);
	});
});
