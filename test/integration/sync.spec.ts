import { randomUUID } from "node:crypto";
import { fetchTransport } from "@reelhand/api/http/transport";
import { downloadSyncBlob, uploadSyncBlob } from "@reelhand/api/sync";
import { EMPTY_SECRETS, type Service } from "@reelhand/models/service";
import { DAY_MS } from "@reelhand/models/units";
import type { Runtime } from "@reelhand/state/runtime";
import { readPortableSettings } from "@reelhand/state/settings/commit";
import { importSettings } from "@reelhand/state/settings/import";
import { readServiceSecrets } from "@reelhand/state/settings/secrets";
import { deleteService, saveService } from "@reelhand/state/settings/services";
import { findService, getSettings } from "@reelhand/state/settings/store";
import { readStoredValue } from "@reelhand/state/storage/stored-value";
import { getSyncGroup } from "@reelhand/state/sync/exchange";
import {
	createSyncGroup,
	joinSyncGroup,
	leaveSyncGroup,
	readSyncMembership,
	storedSyncState,
	synchronizeSettings,
} from "@reelhand/state/sync/membership";
import { generateSyncCode } from "@reelhand/vault/sync-code";
import fc from "fast-check";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { createFakeServiceDraft, FAKE_API_KEYS } from "../../dev/logins";
import { connectFakeService } from "../../dev/seed";
import { requireItem } from "../../dev/servers/random";
import { type DevSyncServer, startDevSyncServer } from "../../dev/servers/sync";
import { PROPERTY_TEST_OPTIONS } from "../support/environment";
import { nodeCipher } from "../support/node-crypto";
import { createTestDevice } from "../support/test-device";
import { closeAfterTest } from "../support/test-servers";

const addNamedService = (runtime: Runtime, name: string, id?: string) =>
	saveService(
		runtime,
		{ ...createFakeServiceDraft("radarr", `http://tower.invalid/${id ?? randomUUID()}`), name },
		id,
	);

const getServiceNames = (runtime: Runtime) =>
	getSettings(runtime)
		.services.map(({ name }) => name)
		.sort();

const startSyncGroup = async (deviceCount: number, server?: DevSyncServer) => {
	const syncServer = server ?? (await closeAfterTest(startDevSyncServer()));
	const runtimes = Array.from({ length: deviceCount }, () => createTestDevice().runtime);
	const sharedService = addNamedService(runtimes[0], "Shared");
	await createSyncGroup(runtimes[0], syncServer.url);
	const membership = requireItem(readSyncMembership(runtimes[0]));
	for (const runtime of runtimes.slice(1)) {
		await joinSyncGroup(runtime, membership);
	}
	const synchronizeAll = async () => {
		for (const runtime of [...runtimes, ...runtimes]) {
			await synchronizeSettings(runtime);
		}
	};
	const replaceBlob = async (text: string) => {
		const group = getSyncGroup(membership);
		await uploadSyncBlob(
			fetchTransport,
			group,
			text,
			(await downloadSyncBlob(fetchTransport, group))?.etag,
		);
	};
	return { syncServer, runtimes, sharedService, membership, synchronizeAll, replaceBlob };
};

const getSyncState = (runtime: Runtime) => readStoredValue(runtime, storedSyncState);

describe("sync", () => {
	it("carries services and their secrets to a joining device", async () => {
		const { runtimes, sharedService } = await startSyncGroup(2);
		expect(readServiceSecrets(runtimes[1], sharedService)?.apiKey).toBe(FAKE_API_KEYS.radarr);
	});

	it("keeps the services of a joining device", async () => {
		const { membership } = await startSyncGroup(1);
		const { runtime } = createTestDevice();
		addNamedService(runtime, "Local");
		await joinSyncGroup(runtime, membership);
		expect(getServiceNames(runtime)).toEqual(["Local", "Shared"]);
	});

	it("stays off for a code without a group", async () => {
		const { membership } = await startSyncGroup(1);
		const { runtime } = createTestDevice();
		await expect(
			joinSyncGroup(runtime, { ...membership, code: generateSyncCode(nodeCipher) }),
		).rejects.toMatchObject({ kind: "groupNotFound" });
		expect(getSyncState(runtime).enabled).toBe(false);
	});

	it("merges edits that two devices upload at once", async () => {
		const { runtimes } = await startSyncGroup(3);
		addNamedService(runtimes[0], "First");
		addNamedService(runtimes[1], "Second");
		await Promise.all([synchronizeSettings(runtimes[0]), synchronizeSettings(runtimes[1])]);
		await synchronizeSettings(runtimes[2]);
		expect(getServiceNames(runtimes[2])).toEqual(["First", "Second", "Shared"]);
	});

	it("keeps a service deleted although another device edits it later", async () => {
		const { runtimes, sharedService, synchronizeAll } = await startSyncGroup(2);
		deleteService(runtimes[0], sharedService.id);
		addNamedService(runtimes[1], "Renamed", sharedService.id);
		await synchronizeAll();
		expect(runtimes.map(getServiceNames)).toEqual([[], []]);
	});

	it("does not undo an import of a service that another device deleted", async () => {
		const { runtimes, sharedService, synchronizeAll } = await startSyncGroup(2);
		const backup = readPortableSettings(runtimes[0]);
		deleteService(runtimes[0], sharedService.id);
		await synchronizeSettings(runtimes[0]);
		importSettings(runtimes[1], backup);
		await synchronizeAll();
		expect(runtimes.map(getServiceNames)).toEqual([["Shared"], ["Shared"]]);
	});

	it("lets a deletion made after an import stand", async () => {
		const { runtimes, sharedService, synchronizeAll } = await startSyncGroup(2);
		importSettings(runtimes[0], readPortableSettings(runtimes[0]));
		await synchronizeSettings(runtimes[0]);
		deleteService(runtimes[1], sharedService.id);
		await synchronizeAll();
		expect(runtimes.map(getServiceNames)).toEqual([[], []]);
	});

	it("merges a server that both devices had entered into one service, with its key and presets", async () => {
		const { membership, sharedService } = await startSyncGroup(1);
		const { runtime } = createTestDevice();
		connectFakeService(runtime, "radarr", sharedService.baseUrl, true);
		await joinSyncGroup(runtime, membership);
		expect(getSettings(runtime)).toMatchObject({
			services: [{ id: sharedService.id }],
			presets: [{ serviceId: sharedService.id }],
		});
		expect(Object.values(readPortableSettings(runtime).secrets)).toMatchObject([
			{ apiKey: FAKE_API_KEYS.radarr },
		]);
	});

	it("keeps local settings if the server returns an older blob", async () => {
		const {
			runtimes: [runtime],
			membership,
			sharedService,
			replaceBlob,
		} = await startSyncGroup(1);
		const olderBlob = await downloadSyncBlob(fetchTransport, getSyncGroup(membership));
		addNamedService(runtime, "Renamed", sharedService.id);
		await synchronizeSettings(runtime);
		await replaceBlob(olderBlob?.text ?? "");
		await synchronizeSettings(runtime);
		expect(getServiceNames(runtime)).toEqual(["Renamed"]);
	});

	it("keeps local settings and reports an undecryptable blob", async () => {
		const {
			runtimes: [runtime],
			replaceBlob,
		} = await startSyncGroup(1);
		await replaceBlob("not an envelope");
		await synchronizeSettings(runtime);
		expect([getSyncState(runtime).error, getServiceNames(runtime)]).toEqual([
			"cannotDecrypt",
			["Shared"],
		]);
	});

	it("does not upload again after another device deletes the blob", async () => {
		const { runtimes, membership } = await startSyncGroup(2);
		await leaveSyncGroup(runtimes[0], { deleteBlob: true });
		await synchronizeSettings(runtimes[1]);
		expect(await downloadSyncBlob(fetchTransport, getSyncGroup(membership))).toBeNull();
		expect([getSyncState(runtimes[1]).error, getServiceNames(runtimes[1])]).toEqual([
			"groupNotFound",
			["Shared"],
		]);
	});

	it("keeps the last synced time when the server is unreachable", async () => {
		const {
			runtimes: [runtime],
			syncServer,
		} = await startSyncGroup(1);
		const { lastSyncedAt } = getSyncState(runtime);
		await syncServer.close();
		await synchronizeSettings(runtime);
		expect(getSyncState(runtime)).toEqual({ enabled: true, lastSyncedAt, error: "unreachable" });
	});

	it("converges on three devices with skewed clocks and loses no edit to a different record", async () => {
		const server = await closeAfterTest(startDevSyncServer());
		const startTime = Date.now();
		const clock = vi.spyOn(Date, "now");
		onTestFinished(() => clock.mockRestore());
		const stepArbitrary = fc.record({
			deviceIndex: fc.nat(2),
			action: fc.constantFrom("editOwn", "editShared", "deleteShared", "sync", "sync"),
		});
		const skewArbitrary = fc.array(fc.integer({ min: -DAY_MS, max: DAY_MS }), {
			minLength: 3,
			maxLength: 3,
		});

		await fc.assert(
			fc.asyncProperty(
				fc.array(stepArbitrary, { minLength: 4, maxLength: 16 }),
				skewArbitrary,
				async (steps, clockSkews) => {
					const { runtimes, sharedService, synchronizeAll } = await startSyncGroup(3, server);
					const ownServices = new Map<number, Service>();
					for (const [stepIndex, { deviceIndex, action }] of steps.entries()) {
						const runtime = runtimes[deviceIndex];
						clock.mockReturnValue(startTime + clockSkews[deviceIndex] + stepIndex);
						if (action === "sync") {
							await synchronizeSettings(runtime);
						} else if (action === "editOwn") {
							ownServices.set(
								deviceIndex,
								addNamedService(runtime, `Own ${stepIndex}`, ownServices.get(deviceIndex)?.id),
							);
						} else if (action === "deleteShared") {
							deleteService(runtime, sharedService.id);
						} else if (findService(getSettings(runtime), sharedService.id)) {
							addNamedService(runtime, `Shared ${stepIndex}`, sharedService.id);
						}
					}
					await synchronizeAll();

					const [expectedSettings, ...otherSettings] = runtimes.map(readPortableSettings);
					expect(otherSettings).toEqual([expectedSettings, expectedSettings]);
					const settings = getSettings(runtimes[0]);
					expect(settings.services).toEqual(expect.arrayContaining([...ownServices.values()]));
					expect(findService(settings, sharedService.id) === undefined).toBe(
						steps.some(({ action }) => action === "deleteShared"),
					);
				},
			),
			{ ...PROPERTY_TEST_OPTIONS, numRuns: 40 },
		);
	});
});

describe("importing a backup", () => {
	it("keeps the working key of a service whose key the backup lacks", () => {
		const { runtime } = createTestDevice();
		addNamedService(runtime, "Radarr");
		const [imported] = importSettings(runtime, { ...readPortableSettings(runtime), secrets: {} });
		expect(readServiceSecrets(runtime, imported)?.apiKey).toBe(FAKE_API_KEYS.radarr);
	});

	it("never pairs an imported address with a secret stored on the device", () => {
		const { runtime } = createTestDevice();
		const service = addNamedService(runtime, "Radarr");
		const [record] = readPortableSettings(runtime).records;
		const [imported] = importSettings(runtime, {
			records: [
				{ ...record, kind: "service", value: { ...service, baseUrl: "http://other.invalid" } },
			],
			secrets: {},
		});
		expect(readServiceSecrets(runtime, imported)).toEqual(EMPTY_SECRETS);
	});
});
