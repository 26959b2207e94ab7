import type { AddDefaults, AddPreset } from "./add-options";
import type { Service, ServiceSecrets } from "./service";

export const APPEARANCES = ["system", "light", "dark"] as const;
export const REFRESH_INTERVALS_SECONDS = [2, 5, 10, 30, 60] as const;

export type Preferences = {
	appearance: (typeof APPEARANCES)[number];
	refreshIntervalSeconds: number;
	addDefaults: AddDefaults;
	/** Service ids in display order. It is a separate record so that reordering edits no service. */
	serviceOrder: string[];
};

export const DEFAULT_PREFERENCES: Preferences = {
	appearance: "system",
	refreshIntervalSeconds: 5,
	addDefaults: {
		monitored: true,
		searchOnAdd: true,
		minimumAvailability: "released",
		monitorOption: "all",
		seriesType: "standard",
	},
	serviceOrder: [],
};

/** A change to one record. A `value` of null deletes it. */
export type SettingsEdit =
	| { kind: "service"; id: string; value: Service | null }
	| { kind: "preset"; id: string; value: AddPreset | null }
	/** `id` is a service id and `value` a preset id. */
	| { kind: "defaultPreset"; id: string; value: string | null }
	/** `value` holds the single preference named by `id`. */
	| { kind: "preference"; id: string; value: Partial<Preferences> | null };

export type Revision = { createdAt: number; editedAt: number; editId: string };

/** The unit of storage and of merging. A deleted record remains as a tombstone. */
export type SettingsRecord = SettingsEdit & Revision;

/** Settings together with their secrets, keyed by `Service.secretsRef`. */
export type PortableSettings = {
	records: SettingsRecord[];
	secrets: Record<string, ServiceSecrets>;
};

export type Settings = {
	services: Service[];
	presets: AddPreset[];
	/** Keyed by service id. */
	defaultPresets: Record<string, AddPreset | undefined>;
	preferences: Preferences;
};

const sortServices = (services: Service[], serviceOrder: string[]): Service[] => {
	const getSortIndex = (service: Service): number =>
		serviceOrder.includes(service.id) ? serviceOrder.indexOf(service.id) : serviceOrder.length;
	return [...services].sort((first, second) => getSortIndex(first) - getSortIndex(second));
};

export const resolveSettings = (records: SettingsRecord[]): Settings => {
	const services: Service[] = [];
	const allPresets: AddPreset[] = [];
	const defaultPresetIds = new Set<string>();
	const preferences = { ...DEFAULT_PREFERENCES };
	for (const record of [...records].sort((first, second) => first.createdAt - second.createdAt)) {
		if (record.value === null) {
			continue;
		}
		switch (record.kind) {
			case "service":
				services.push(record.value);
				break;
			case "preset":
				allPresets.push(record.value);
				break;
			case "defaultPreset":
				defaultPresetIds.add(record.value);
				break;
			case "preference":
				Object.assign(preferences, record.value);
				break;
		}
	}
	// One device can add a preset to a service while another device deletes that service.
	const serviceIds = new Set(services.map((service) => service.id));
	const presets = allPresets.filter((preset) => serviceIds.has(preset.serviceId));
	const defaultPresets = Object.fromEntries(
		presets
			.filter((preset) => defaultPresetIds.has(preset.id))
			.map((preset) => [preset.serviceId, preset]),
	);
	return {
		services: sortServices(services, preferences.serviceOrder),
		presets,
		defaultPresets,
		preferences,
	};
};
