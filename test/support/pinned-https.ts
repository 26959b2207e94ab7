import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { once } from "node:events";
import { request as createRequest, createServer } from "node:https";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import { connect } from "node:tls";
import { getRequestListener } from "@hono/node-server";
import type { PinnedHttpClient } from "@reelhand/api/http/pinning-transport";
import type { FakeApp } from "../../dev/servers/fake-server";
import { requireItem } from "../../dev/servers/random";

const openTlsSocket = async (url: string) => {
	const { hostname, port } = new URL(url);
	// The caller compares the fingerprint before it writes anything to the socket.
	const socket = connect({ host: hostname, port: Number(port), rejectUnauthorized: false });
	await once(socket, "secureConnect");
	return {
		socket,
		fingerprint: createHash("sha256").update(socket.getPeerCertificate().raw).digest("hex"),
	};
};

/** Implements the contract of the native PinnedHttp module on Node. */
export const createNodePinnedClient = (): PinnedHttpClient => {
	const bodies = new Map<number, Uint8Array>();
	const sockets = new Map<number, { destroy: () => void }>();
	return {
		inspectCertificate: async (origin) => {
			const { socket, fingerprint } = await openTlsSocket(origin);
			socket.destroy();
			return { fingerprint, isTrustedBySystem: socket.authorized };
		},
		sendRequest: async (
			{ id, url, method, headers, fingerprint: pinnedFingerprint, maxResponseBytes },
			body,
		) => {
			const { socket, fingerprint } = await openTlsSocket(url);
			if (fingerprint !== pinnedFingerprint) {
				socket.destroy();
				return { failure: "certificateChanged" };
			}
			sockets.set(id, socket);
			const [response] = await once(
				createRequest(url, { method, headers, createConnection: () => socket }).end(body),
				"response",
			);
			const responseBody = await buffer(response);
			bodies.set(id, responseBody);
			return responseBody.length > maxResponseBytes
				? { failure: "responseTooLarge" }
				: { status: response.statusCode, headers: response.headers };
		},
		takeResponseBody: async (requestId) => requireItem(bodies.get(requestId)),
		cancelRequest: async (requestId) => sockets.get(requestId)?.destroy(),
	};
};

const generateCertificate = () => {
	const pem = execFileSync(
		"openssl",
		"req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -subj /CN=tower -keyout -".split(
			" ",
		),
		{ stdio: ["ignore", "pipe", "ignore"] },
	);
	return { key: pem, cert: pem };
};

export const startSelfSignedServer = async (app: FakeApp) => {
	const requestPaths: string[] = [];
	const server = createServer(
		generateCertificate(),
		getRequestListener(app.fetch, { overrideGlobalObjects: false }),
	).on("request", ({ url = "" }) => requestPaths.push(url));
	await once(server.listen(0, "127.0.0.1"), "listening");
	return {
		url: `https://127.0.0.1:${(server.address() as AddressInfo).port}`,
		requestPaths,
		replaceCertificate: () => server.setSecureContext(generateCertificate()),
		close: () => server.close().closeAllConnections(),
	};
};
