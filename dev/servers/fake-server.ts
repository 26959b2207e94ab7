import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { getRequestListener, type HttpBindings } from "@hono/node-server";
import { RESPONSE_ALREADY_SENT } from "@hono/node-server/utils/response";
import { type Context, Hono } from "hono";
import { getLoopbackUrl } from "../logins";

export type FakeEnv = { Bindings: HttpBindings };
export type FakeApp = Hono<FakeEnv>;
export type FakeContext = Context<FakeEnv>;

const MAX_RECORDED_REQUEST_COUNT = 5000;

export type RecordedRequest = {
	method: string;
	url: URL;
	headers: Record<string, string>;
	body: string;
};

export type NetworkFaults = {
	delayMs: number;
	/** Drops every connection, as a stopped server does. */
	isDown: boolean;
	/** Answers a request in place of the server if it returns a response. */
	intercept?: (
		request: RecordedRequest,
		context: FakeContext,
	) => Response | undefined | Promise<Response | undefined>;
};

export type FakeServer = {
	url: string;
	requests: RecordedRequest[];
	faults: NetworkFaults;
	close: () => Promise<void>;
};

/** Sends part of a body and closes the socket. */
export const dropConnection = async (context: FakeContext): Promise<Response> => {
	const { outgoing } = context.env;
	outgoing.writeHead(200, {
		"Access-Control-Allow-Origin": "*",
		"Content-Type": "application/json",
	});
	outgoing.write('[{"title":', () => outgoing.destroy());
	await once(outgoing, "close");
	return RESPONSE_ALREADY_SENT;
};

/** Serves `app` on loopback. A `port` of 0 picks a free one. CORS preflights are not recorded or delayed. */
export const startFakeServer = async (app: FakeApp, port = 0): Promise<FakeServer> => {
	const requests: RecordedRequest[] = [];
	const faults: NetworkFaults = { delayMs: 0, isDown: false };
	const rootApp = new Hono<FakeEnv>()
		.use(async (context, next) => {
			const { method, url } = context.req;
			if (method === "OPTIONS") {
				return next();
			}
			const request = {
				method,
				url: new URL(url),
				headers: context.req.header(),
				body: await context.req.raw.clone().text(),
			};
			requests.push(request);
			requests.splice(0, requests.length - MAX_RECORDED_REQUEST_COUNT);
			await sleep(faults.delayMs, undefined, { ref: false });
			return (await faults.intercept?.(request, context)) ?? next();
		})
		.route("/", app);
	const handleRequest = getRequestListener(rootApp.fetch, { overrideGlobalObjects: false });
	const server = createServer((incoming, outgoing) =>
		faults.isDown ? incoming.socket.destroy() : handleRequest(incoming, outgoing),
	);
	await once(server.listen(port, "127.0.0.1"), "listening");
	return {
		url: getLoopbackUrl((server.address() as AddressInfo).port),
		requests,
		faults,
		close: async () => {
			server.close();
			server.closeAllConnections();
			await once(server, "close");
		},
	};
};
