import type { Service } from "@reelhand/models/service";
import type { TitleSummary } from "@reelhand/models/title";
import { runCommand } from "@reelhand/state/command";
import { createAddCommand } from "@reelhand/state/library/commands";
import type { Runtime } from "@reelhand/state/runtime";
import { getSettings } from "@reelhand/state/settings/store";
import { t } from "@reelhand/translations";
import { describeServiceError } from "@reelhand/ui/describe-error";
import { PresetIcon } from "@reelhand/ui/icons";
import type { IconAction } from "../action";
import { showError } from "../feedback";
import { openPresetEditor } from "./preset-editor";
import { reportSuccessfulAdd } from "./report-add";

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
			onPress: async () => {
				const error = await runCommand(
					runtime,
					createAddCommand(service.id, title, preset.options),
				);
				if (!error) {
					return reportSuccessfulAdd(runtime, [service.name]);
				}
				return error.kind === "staleOptions"
					? openPresetEditor({ service, preset })
					: showError(describeServiceError(error, service.name));
			},
		}
	);
};
