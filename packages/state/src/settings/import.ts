import { EMPTY_SECRETS, type Service, type ServiceSecrets } from "@reelhand/models/service";
import { adoptServiceIds } from "@reelhand/models/service-identity";
import { type PortableSettings, resolveSettings } from "@reelhand/models/settings";
import {
	type ImportChange,
	importRecords,
	listImportChanges,
} from "@reelhand/models/settings-merge";
import { dequal } from "dequal";
import type { Runtime } from "../runtime";
import { commitLocalSettings, createEditContext, readPortableSettings } from "./commit";
import { readServiceSecrets } from "./secrets";
import { findService, getSettings } from "./store";

export const previewImport = (runtime: Runtime, backup: PortableSettings): ImportChange[] => {
	const current = readPortableSettings(runtime);
	return listImportChanges(current, adoptServiceIds(backup, current));
};

/** Returns the secrets stored here for `imported`, provided that they would go to the same addresses. */
const findLocalSecrets = (runtime: Runtime, imported: Service): ServiceSecrets | undefined => {
	const local = findService(getSettings(runtime), imported.id);
	return local && dequal(local, { ...imported, name: local.name, secretsRef: local.secretsRef })
		? readServiceSecrets(runtime, local)
		: undefined;
};

/** Merges a decrypted backup into the settings in one commit. Returns the imported services. */
export const importSettings = (runtime: Runtime, backup: PortableSettings): Service[] => {
	const current = readPortableSettings(runtime);
	const secrets: PortableSettings["secrets"] = {};
	// A new reference stops a crafted file from pairing its own address with a secret stored here.
	const importedRecords = adoptServiceIds(backup, current).records.map((record) => {
		if (record.kind !== "service" || !record.value) {
			return record;
		}
		const secretsRef = runtime.ports.generateId();
		secrets[secretsRef] =
			backup.secrets[record.value.secretsRef] ??
			findLocalSecrets(runtime, record.value) ??
			EMPTY_SECRETS;
		return { ...record, value: { ...record.value, secretsRef } };
	});
	commitLocalSettings(runtime, {
		records: importRecords(current.records, importedRecords, createEditContext(runtime)),
		secrets,
	});
	return resolveSettings(importedRecords).services;
};
