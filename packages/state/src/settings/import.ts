import { EMPTY_SECRETS, type Service } from "@reelhand/models/service";
import { type PortableSettings, resolveSettings } from "@reelhand/models/settings";
import { importRecords } from "@reelhand/models/settings-merge";
import type { Runtime } from "../runtime";
import { readStoredValue } from "../storage/stored-value";
import { commitLocalSettings, createEditContext } from "./commit";
import { storedRecords } from "./store";

/** Merges a decrypted backup into the settings in one commit. Returns the imported services. */
export const importSettings = (runtime: Runtime, backup: PortableSettings): Service[] => {
	const secrets: PortableSettings["secrets"] = {};
	// A new reference stops a crafted file from pairing its own address with a secret stored here.
	const importedRecords = backup.records.map((record) => {
		if (record.kind !== "service" || !record.value) {
			return record;
		}
		const secretsRef = runtime.ports.generateId();
		secrets[secretsRef] = backup.secrets[record.value.secretsRef] ?? EMPTY_SECRETS;
		return { ...record, value: { ...record.value, secretsRef } };
	});
	const records = importRecords(
		readStoredValue(runtime, storedRecords),
		importedRecords,
		createEditContext(runtime),
	);
	commitLocalSettings(runtime, { records, secrets });
	return resolveSettings(importedRecords).services;
};
