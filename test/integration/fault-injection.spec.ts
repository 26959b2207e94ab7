import { setTimeout as sleep } from "node:timers/promises";
import { fetchTags } from "@reelhand/api/manager/options";
import { fetchManagerQueue } from "@reelhand/api/manager/queue";
import { MAX_PAGE_COUNT, PAGE_SIZE } from "@reelhand/api/paging";
import { parseJson } from "@reelhand/models/json";
import { ServiceError } from "@reelhand/models/service-error";
import { MEBIBYTE } from "@reelhand/models/units";
import { describe, expect, it } from "vitest";
import { dropConnection, type FakeContext } from "../../dev/servers/fake-server";
import { createRandom, type Random } from "../../dev/servers/random";
import { CLIENT_CALLS } from "../support/client-calls";
import { carriesApiKey, listWrites, overrideResponse } from "../support/requests";
import { connectTo } from "../support/test-device";
import { startStubServer, startTestStack } from "../support/test-servers";

const MUTATION_SEED_COUNT = 6;
const WRONG_VALUES = [null, "", "text", -1, 1e308, true, [], {}, [null], "__proto__"];

/** Drops or mistypes about one in eight values of a JSON document. */
const corruptJson = (value: unknown, random: Random): unknown => {
	if (random.getInteger(0, 7) === 0) {
		return random.getInteger(0, 1) ? undefined : random.pickItem(WRONG_VALUES);
	}
	if (Array.isArray(value)) {
		return value.map((item) => corruptJson(item, random));
	}
	return value && typeof value === "object"
		? Object.fromEntries(
				Object.entries(value).map(([key, item]) => [key, corruptJson(item, random)]),
			)
		: value;
};

type Fault = (responseText: string, context: FakeContext) => Response | Promise<Response>;

const FAULTS: Fault[] = [
	(_, context) => dropConnection(context),
	(text) => new Response(text.slice(0, text.length / 2)),
	(text) => sleep(20).then(() => new Response(text)),
	() => new Response("<html>Sign in</html>"),
	() => new Response("null"),
	() => new Response("[".repeat(100_000)),
	...[500, 502, 503].map((status) => () => new Response("Error", { status })),
	...Array.from(
		{ length: MUTATION_SEED_COUNT },
		(_, seed) => (text: string) =>
			Response.json(corruptJson(parseJson(text), createRandom(seed)) ?? null),
	),
];

const findInvalidNumbers = (value: unknown): unknown[] => {
	if (typeof value === "number") {
		return Number.isFinite(value) ? [] : [value];
	}
	return value && typeof value === "object" ? Object.values(value).flatMap(findInvalidNumbers) : [];
};

describe.each(CLIENT_CALLS)("$serviceName $name", ({ serviceName, run }) => {
	it("ends every faulty response in a typed error or valid data, and sends no write twice", async () => {
		let stack = await startTestStack();
		for (const applyFault of FAULTS) {
			if (listWrites(stack[serviceName]).length > 0) {
				stack = await startTestStack();
			}
			const proxy = await startStubServer(async (context) => {
				const { pathname, search } = new URL(context.req.url);
				const body = (await context.req.text()) || undefined;
				const response = await fetch(stack[serviceName].url + pathname + search, {
					method: context.req.method,
					headers: context.req.header(),
					body,
				});
				const text = await response.text();
				const isProbe = !context.req.header("x-api-key") && !body?.includes("apikey");
				return isProbe
					? new Response(text, { status: response.status })
					: applyFault(text, context);
			});
			const outcome = await run(connectTo(serviceName, proxy.url), stack).catch((error) => {
				expect(error).toBeInstanceOf(ServiceError);
			});
			expect(findInvalidNumbers(outcome)).toEqual([]);
			const writes = listWrites(proxy).map(({ url, body }) => url + body);
			expect(writes).toEqual([...new Set(writes)]);
		}
	});
});

describe("limits", () => {
	it("refuses an endless response", async () => {
		const { radarr } = await startTestStack();
		const chunk = new Uint8Array(MEBIBYTE);
		radarr.faults.intercept = (request) =>
			carriesApiKey(request)
				? new Response(new ReadableStream({ pull: (controller) => controller.enqueue(chunk) }))
				: undefined;
		await expect(fetchTags(connectTo("radarr", radarr.url))).rejects.toMatchObject({
			kind: "responseTooLarge",
		});
	});

	it("refuses too many pages after the first request", async () => {
		const { radarr } = await startTestStack();
		overrideResponse(radarr, carriesApiKey, {
			page: 1,
			totalRecords: MAX_PAGE_COUNT * PAGE_SIZE + 1,
			records: [],
		});
		await expect(fetchManagerQueue(connectTo("radarr", radarr.url))).rejects.toMatchObject({
			kind: "responseTooLarge",
		});
		expect(radarr.requests.filter(carriesApiKey)).toHaveLength(1);
	});
});
