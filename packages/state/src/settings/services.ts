import type { Service } from "@reelhand/models/service";
import type { ServiceDraft } from "@reelhand/models/service-form";
import type { SettingsEdit } from "@reelhand/models/settings";
import type { Runtime } from "../runtime";
import { editSettings } from "./commit";
import { getSettings } from "./store";

/** Creates a service, or replaces the one with `serviceId`. */
export const saveService = (
	runtime: Runtime,
	{ secrets, ...fields }: ServiceDraft,
	serviceId = runtime.ports.generateId(),
): Service => {
	const service = { ...fields, id: serviceId, secretsRef: runtime.ports.generateId() };
	editSettings(runtime, [{ kind: "service", id: serviceId, value: service }], {
		[service.secretsRef]: secrets,
	});
	return service;
};

/** Also removes the service's presets, secrets and cached data. */
export const deleteService = (runtime: Runtime, serviceId: string): void => {
	const presets = getSettings(runtime).presets.filter((preset) => preset.serviceId === serviceId);
	editSettings(runtime, [
		{ kind: "service", id: serviceId, value: null },
		{ kind: "defaultPreset", id: serviceId, value: null },
		...presets.map(({ id }): SettingsEdit => ({ kind: "preset", id, value: null })),
	]);
};
