import { groupBy } from "./collections";
import type { Service } from "./service";
import { type PortableSettings, resolveSettings, type SettingsRecord } from "./settings";

const getServerIdentity = (service: Service, { secrets }: PortableSettings): string =>
	JSON.stringify([service.type, service.baseUrl, secrets[service.secretsRef]?.apiKey]);

const replaceServiceIds = (record: SettingsRecord, newIds: Map<string, string>): SettingsRecord => {
	const getNewId = (id: string): string => newIds.get(id) ?? id;
	switch (record.kind) {
		case "service":
			return {
				...record,
				id: getNewId(record.id),
				value: record.value && { ...record.value, id: getNewId(record.id) },
			};
		case "preset":
			return {
				...record,
				value: record.value && { ...record.value, serviceId: getNewId(record.value.serviceId) },
			};
		case "defaultPreset":
			return { ...record, id: getNewId(record.id) };
		case "preference":
			return record.value?.serviceOrder
				? { ...record, value: { serviceOrder: record.value.serviceOrder.map(getNewId) } }
				: record;
	}
};

/**
 * Gives a service in `settings` the id of the one in `reference` with the same type, base URL and
 * API key. A server that was entered separately on both sides then merges into one service.
 */
export const adoptServiceIds = (
	settings: PortableSettings,
	reference: PortableSettings,
): PortableSettings => {
	const listUnsharedServices = (own: PortableSettings, other: PortableSettings): Service[] =>
		resolveSettings(own.records).services.filter(
			(service) => !other.records.some(({ id }) => id === service.id),
		);
	const referenceServices = groupBy(listUnsharedServices(reference, settings), (service) =>
		getServerIdentity(service, reference),
	);
	const newIds = new Map<string, string>();
	for (const service of listUnsharedServices(settings, reference)) {
		const match = referenceServices.get(getServerIdentity(service, settings))?.shift();
		if (match) {
			newIds.set(service.id, match.id);
		}
	}
	return {
		...settings,
		records: settings.records.map((record) => replaceServiceIds(record, newIds)),
	};
};
