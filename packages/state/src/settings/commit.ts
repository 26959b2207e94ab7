import type { Service } from "@reelhand/models/service";
import {
	type PortableSettings,
	resolveSettings,
	type SettingsEdit,
} from "@reelhand/models/settings";
import { applyEdits, type EditContext } from "@reelhand/models/settings-merge";
import { atom } from "jotai";
import { invalidateQueries, removeServiceQueries } from "../query/cache-access";
import type { Runtime } from "../runtime";
import { removeServiceHealth } from "../services/health";
import { removeMirroredValue, writeMirroredValue } from "../storage/mirrored-value";
import { readStoredValue, writeStoredValue } from "../storage/stored-value";
import { readServiceSecrets } from "./secrets";
import { findService, getSettings, storedRecords } from "./store";

/** Counts edits made on this device, as opposed to changes that sync brings in. */
export const localEditCountAtom = atom(0);

const discardServiceData = (runtime: Runtime, serviceId: string): void => {
	removeServiceQueries(runtime, serviceId);
	removeServiceHealth(runtime, serviceId);
	runtime.ports.posterStore.removeAll(serviceId);
};

const cleanUpReplacedService = (runtime: Runtime, previous: Service): void => {
	const current = findService(getSettings(runtime), previous.id);
	if (!getSettings(runtime).services.some(({ secretsRef }) => secretsRef === previous.secretsRef)) {
		removeMirroredValue(runtime.ports.secretStore, previous.secretsRef);
	}
	// Another base URL may be another server, whose ids mean different things.
	if (current?.baseUrl !== previous.baseUrl) {
		discardServiceData(runtime, previous.id);
	} else if (current !== previous) {
		void invalidateQueries(runtime, previous.id);
	}
};

/** Replaces all records. Secrets are written first, so a stored service never lacks them. */
export const commitSettings = (runtime: Runtime, { records, secrets }: PortableSettings): void => {
	const previousServices = getSettings(runtime).services;
	for (const service of resolveSettings(records).services) {
		const serviceSecrets = secrets[service.secretsRef];
		if (serviceSecrets && !readServiceSecrets(runtime, service)) {
			writeMirroredValue(runtime.ports.secretStore, service.secretsRef, serviceSecrets);
		}
	}
	writeStoredValue(runtime, storedRecords, records);
	for (const previous of previousServices) {
		cleanUpReplacedService(runtime, previous);
	}
};

export const createEditContext = (runtime: Runtime): EditContext => ({
	now: Date.now(),
	editId: runtime.ports.generateId(),
});

export const commitLocalSettings = (runtime: Runtime, settings: PortableSettings): void => {
	commitSettings(runtime, settings);
	runtime.store.set(localEditCountAtom, (count) => count + 1);
};

export const editSettings = (
	runtime: Runtime,
	edits: SettingsEdit[],
	secrets: PortableSettings["secrets"] = {},
): void =>
	commitLocalSettings(runtime, {
		records: applyEdits(readStoredValue(runtime, storedRecords), edits, createEditContext(runtime)),
		secrets,
	});

export const readPortableSettings = (runtime: Runtime): PortableSettings => ({
	records: readStoredValue(runtime, storedRecords),
	secrets: Object.fromEntries(
		getSettings(runtime).services.flatMap((service) => {
			const secrets = readServiceSecrets(runtime, service);
			return secrets ? [[service.secretsRef, secrets]] : [];
		}),
	),
});
