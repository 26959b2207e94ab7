import { readFileSync } from "node:fs";
import { buildSnapshot, refreshSnapshotSources } from "@reelhand/companion/build-snapshot";
import { createRuntime } from "@reelhand/state/create-runtime";
import { createLibraryQuery } from "@reelhand/state/library/queries";
import { fetchServiceQuery } from "@reelhand/state/query/cache-access";
import { readPortableSettings } from "@reelhand/state/settings/commit";
import { setPreference } from "@reelhand/state/settings/preferences";
import { deleteService } from "@reelhand/state/settings/services";
import { getSettings, storedRecords } from "@reelhand/state/settings/store";
import { describe, expect, it } from "vitest";
import { connectFakeService } from "../../dev/seed";
import { createMemoryStore, createTestDevice } from "../support/test-device";
import { startConnectedDevice, startTestStack } from "../support/test-servers";

const CORRUPTIONS: Record<string, (text: string) => string> = {
	truncated: (text) => text.slice(0, text.length / 2),
	empty: () => "",
	null: () => "null",
	"of another shape": () => '{"formatVersion":1,"value":[{"kind":"service"}]}',
};

describe("stored settings", () => {
	it.each(Object.keys(CORRUPTIONS))(
		"survive each stored value in turn being %s",
		async (corruption) => {
			const { runtime, ports, settingsStore, secretStore, cacheStore } = await startConnectedDevice(
				"radarr",
				"sabnzbd",
			);
			await refreshSnapshotSources(runtime, Date.now());
			const expectedSettings = readPortableSettings(runtime);
			for (const { values } of [settingsStore, secretStore, cacheStore]) {
				for (const [key, text] of [...values]) {
					values.set(key, CORRUPTIONS[corruption](text));
					const relaunched = createRuntime(ports);
					buildSnapshot(relaunched, Date.now());
					expect(readPortableSettings(relaunched), key).toEqual(expectedSettings);
				}
			}
		},
	);

	it("are reported and kept if both copies are damaged", () => {
		const { ports, settingsStore } = createTestDevice();
		settingsStore.write("settings", "first damaged copy");
		settingsStore.write("settings.mirror", "second damaged copy");
		const runtime = createRuntime(ports);
		setPreference(runtime, "appearance", "dark");
		expect(runtime.store.get(storedRecords.getAtom(runtime)).problem).toBe("unreadable");
		expect([...settingsStore.values.values()]).toEqual(
			expect.arrayContaining(["first damaged copy", "second damaged copy"]),
		);
	});

	it("are not overwritten if a newer version wrote them", () => {
		const { ports, settingsStore } = createTestDevice();
		settingsStore.write("settings", '{"formatVersion":2,"value":{}}');
		expect(() => setPreference(createRuntime(ports), "appearance", "dark")).toThrow(
			"newer format version",
		);
		expect(settingsStore.read("settings")).toBe('{"formatVersion":2,"value":{}}');
	});

	it("open in format version 1", () => {
		const { ports, settingsStore } = createTestDevice();
		settingsStore.write(
			"settings",
			readFileSync(new URL("../fixtures/stored-settings-v1.json", import.meta.url), "utf8"),
		);
		expect(getSettings(createRuntime(ports))).toMatchObject({
			services: [{ name: "Radarr" }],
			presets: [{ name: "Everyday HD" }],
			preferences: { appearance: "dark" },
		});
	});

	it("take the place of cached lists in a full store", () => {
		const cacheStore = createMemoryStore();
		const settingsStore = createMemoryStore(() => {
			if (cacheStore.values.size > 0) {
				throw new Error("The store is full");
			}
		});
		const { runtime, ports } = createTestDevice({ cacheStore, settingsStore });
		runtime.cache.write("library", { value: [], fetchedAt: 1 });
		setPreference(runtime, "appearance", "dark");
		expect(getSettings(createRuntime(ports)).preferences.appearance).toBe("dark");
	});
});

describe("the cache", () => {
	it("does not fail a query when it is full", async () => {
		const { radarr } = await startTestStack();
		const { runtime } = createTestDevice({
			cacheStore: createMemoryStore(() => {
				throw new Error("The store is full");
			}),
		});
		const service = connectFakeService(runtime, "radarr", radarr.url, false);
		expect(
			(await fetchServiceQuery(runtime, createLibraryQuery(service.id, "movie"))).items,
		).toHaveLength(36);
	});
});

describe("deleting a service", () => {
	it("removes its secrets, presets and saved lists", async () => {
		const { runtime, services, secretStore, cacheStore } = await startConnectedDevice("radarr");
		await fetchServiceQuery(runtime, createLibraryQuery(services.radarr.id, "movie"));
		deleteService(runtime, services.radarr.id);
		expect([secretStore.listKeys(), cacheStore.listKeys(), getSettings(runtime).presets]).toEqual([
			[],
			[],
			[],
		]);
	});
});
