import { randomUUID } from "node:crypto";
import { fetchManagerQueue } from "@reelhand/api/manager/queue";
import { PAGE_SIZE } from "@reelhand/api/paging";
import { createRuntime } from "@reelhand/state/create-runtime";
import { createManagerQueueQuery } from "@reelhand/state/downloads/queries";
import { fetchServiceQuery, getQueryState } from "@reelhand/state/query/cache-access";
import { saveService } from "@reelhand/state/settings/services";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createFakeServiceDraft } from "../../dev/logins";
import { seedLongQueue } from "../../dev/servers/demo-data";
import { PROPERTY_TEST_OPTIONS } from "../support/environment";
import { connectTo, createTestDevice } from "../support/test-device";
import { startTestStack } from "../support/test-servers";

const ROW_COUNT = 210;

const PAGE_EVENTS = ["none", "none", "none", "fail", "repeat", "rotate", "shrink"] as const;

describe("a paged queue", () => {
	it("is saved whole and without duplicates, or not at all, whatever happens between pages", async () => {
		const { radarr } = await startTestStack();
		const eventsArbitrary = fc.array(
			fc.record({
				type: fc.constantFrom(...PAGE_EVENTS),
				rowCount: fc.integer({ min: 1, max: 120 }),
			}),
			{ maxLength: 9 },
		);
		await fc.assert(
			fc.asyncProperty(eventsArbitrary, async (events) => {
				let ids = Array.from({ length: ROW_COUNT }, (_, index) => index + 1);
				const servedLists: number[][] = [];
				const remainingEvents = [...events];
				const { runtime, ports } = createTestDevice();
				const draft = createFakeServiceDraft("radarr", radarr.url);
				// A key of its own keeps an earlier run's late requests out of this run.
				const apiKey = randomUUID();
				const query = createManagerQueueQuery(
					saveService(runtime, { ...draft, secrets: { ...draft.secrets, apiKey } }).id,
				);
				radarr.faults.intercept = ({ url, headers }) => {
					if (headers["x-api-key"] !== apiKey) {
						return undefined;
					}
					const { type, rowCount } = remainingEvents.shift() ?? { type: "none", rowCount: 0 };
					if (type === "fail") {
						return new Response(null, { status: 500 });
					}
					if (type === "rotate") {
						ids = [...ids.slice(rowCount), ...ids.slice(0, rowCount)];
					}
					if (type === "shrink") {
						ids = ids.slice(rowCount);
					}
					servedLists.push([...ids].sort());
					const page = type === "repeat" ? 1 : Number(url.searchParams.get("page"));
					return Response.json({
						page,
						totalRecords: ids.length,
						records: ids
							.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)
							.map((id) => ({ id, title: "Release" })),
					});
				};

				const hasLoaded = await fetchServiceQuery(runtime, query).then(
					() => true,
					() => false,
				);

				const savedIds = getQueryState(createRuntime(ports), query).data?.items.map(({ id }) => id);
				expect(hasLoaded ? servedLists : [undefined]).toContainEqual(savedIds?.sort());
			}),
			{ ...PROPERTY_TEST_OPTIONS, numRuns: 150 },
		);
	});

	it("misses no row if one leaves and another arrives after the first page", async () => {
		const { radarr } = await startTestStack();
		seedLongQueue(radarr.state, ROW_COUNT + 1);
		const { downloads } = radarr.state;
		radarr.state.downloads = downloads.slice(0, -1);
		radarr.faults.intercept = ({ url }) => {
			if (Number(url.searchParams.get("page")) > 1) {
				radarr.state.downloads = downloads.slice(1);
			}
			return undefined;
		};
		const { items } = await fetchManagerQueue(connectTo("radarr", radarr.url));
		expect(items.map(({ id }) => id)).toEqual(downloads.slice(1).flatMap(({ rowIds }) => rowIds));
	});

	it("is read again if it changes once between pages", async () => {
		const { radarr } = await startTestStack();
		seedLongQueue(radarr.state, ROW_COUNT);
		radarr.faults.intercept = ({ url }) => {
			if (url.searchParams.get("page") === "2") {
				radarr.state.downloads = radarr.state.downloads.slice(-190);
			}
			return undefined;
		};
		expect((await fetchManagerQueue(connectTo("radarr", radarr.url))).items).toHaveLength(190);
	});
});
