import type { AddPreset } from "@reelhand/models/add-options";
import type { Service } from "@reelhand/models/service";
import type { TitleSummary } from "@reelhand/models/title";
import { runCommand } from "@reelhand/state/command";
import { createPresetAddCommand } from "@reelhand/state/library/commands";
import type { Runtime } from "@reelhand/state/runtime";
import { getSettings } from "@reelhand/state/settings/store";
import { t } from "@reelhand/translations";
import { describeServiceError } from "@reelhand/ui/describe-error";
import { PresetIcon } from "@reelhand/ui/icons";
import type { IconAction } from "../action";
import { showError } from "../feedback";
import { openPresetEditor } from "./preset-editor";
import { reportSuccessfulAdd } from "./report-add";

const addWithPreset = async (
	runtime: Runtime,
	title: TitleSummary,
	service: Service,
	preset: AddPreset,
): Promise<void> => {
	const error = await runCommand(runtime, createPresetAddCommand(title, preset));
	if (!error) {
		await reportSuccessfulAdd(runtime, [service.name]);
	} else if (error.kind === "staleOptions") {
		openPresetEditor({
			service,
			preset,
			onSaved: (repaired) => void addWithPreset(runtime, title, service, repaired),
		});
	} else {
		showError(describeServiceError(error, service.name));
	}
};

/** Adds `title` with the default preset of `service`, or returns undefined if it has none. */
export const createQuickAddAction = (
	runtime: Runtime,
	title: TitleSummary,
	service: Service,
): IconAction | undefined => {
	const preset = getSettings(runtime).defaultPresets[service.id];
	return (
		preset && {
			label: t("add.quickAdd", { service: service.name, preset: preset.name }),
			icon: PresetIcon,
			writesTo: [service.id],
			onPress: () => addWithPreset(runtime, title, service, preset),
		}
	);
};
