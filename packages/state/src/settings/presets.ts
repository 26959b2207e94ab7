import type { AddPreset } from "@reelhand/models/add-options";
import { isDefined } from "@reelhand/models/collections";
import { filterServices } from "@reelhand/models/service";
import type { Settings, SettingsEdit } from "@reelhand/models/settings";
import { getManagerType, type TitleKind } from "@reelhand/models/title";
import type { Runtime } from "../runtime";
import { editSettings } from "./commit";
import { getSettings } from "./store";

/** Creates a preset, or replaces the one with `draft.id`. */
export const savePreset = (
	runtime: Runtime,
	draft: Omit<AddPreset, "id"> & { id?: string },
	isDefault: boolean,
): AddPreset => {
	const preset = { ...draft, id: draft.id ?? runtime.ports.generateId() };
	const wasDefault = getSettings(runtime).defaultPresets[preset.serviceId]?.id === preset.id;
	const edits: SettingsEdit[] = [{ kind: "preset", id: preset.id, value: preset }];
	if (isDefault !== wasDefault) {
		edits.push({
			kind: "defaultPreset",
			id: preset.serviceId,
			value: isDefault ? preset.id : null,
		});
	}
	editSettings(runtime, edits);
	return preset;
};

export const deletePreset = (runtime: Runtime, presetId: string): void =>
	editSettings(runtime, [{ kind: "preset", id: presetId, value: null }]);

/** Returns the default preset of the first manager for `kind` that has one. */
export const findDefaultPreset = (settings: Settings, kind: TitleKind): AddPreset | undefined =>
	filterServices(settings.services, [getManagerType(kind)])
		.map((service) => settings.defaultPresets[service.id])
		.find(isDefined);
