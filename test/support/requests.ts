import { FAKE_SERVICE_NAMES } from "../../dev/logins";
import type { FakeServer, RecordedRequest } from "../../dev/servers/fake-server";
import type { FakeStack } from "../../dev/servers/stack";

const SABNZBD_READ_MODES = ["queue", "history", "get_cats", "warnings"];

export const isWriteRequest = ({ method, url, body }: RecordedRequest) => {
	if (method === "GET") {
		return false;
	}
	if (url.pathname === "/graphql") {
		return JSON.parse(body).query.startsWith("mutation");
	}
	const form = new URLSearchParams(body);
	return (
		url.pathname !== "/api" ||
		form.has("name") ||
		!SABNZBD_READ_MODES.includes(form.get("mode") ?? "")
	);
};

export const listWrites = (server: FakeServer) => server.requests.filter(isWriteRequest);

export const listWriteBodies = (server: FakeServer) =>
	listWrites(server).map(({ body }) => JSON.parse(body));

export const listAllRequests = (stack: FakeStack) =>
	FAKE_SERVICE_NAMES.flatMap((name) => stack[name].requests);

export const carriesApiKey = ({ headers, body }: RecordedRequest) =>
	"x-api-key" in headers || body.includes("apikey");

export const isLibraryRequest = ({ method, url }: RecordedRequest) =>
	method === "GET" &&
	/\/(movie|series)$/.test(url.pathname) &&
	url.pathname.split("/").length === 4 &&
	!/t[mv]dbId/.test(url.search);

/** Holds the requests that match `predicate` until the returned function is called. */
export const holdRequests = (
	server: FakeServer,
	predicate: (request: RecordedRequest) => boolean,
) => {
	let releaseRequests = () => {};
	const released = new Promise<undefined>((resolve) => {
		releaseRequests = () => resolve(undefined);
	});
	server.faults.intercept = (request) => (predicate(request) ? released : undefined);
	return releaseRequests;
};

/** Answers the requests that match `predicate` with `body` as JSON. */
export const overrideResponse = (
	server: FakeServer,
	predicate: (request: RecordedRequest) => boolean,
	body: unknown,
	status = 200,
) => {
	server.faults.intercept = (request) =>
		predicate(request)
			? Response.json(body, { status, headers: { "Access-Control-Allow-Origin": "*" } })
			: undefined;
};
