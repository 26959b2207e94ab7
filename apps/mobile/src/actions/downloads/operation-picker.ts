import type { DownloaderOperation } from "@reelhand/models/downloader";
import { createDownloaderCommand } from "@reelhand/state/downloads/commands";
import type { Runtime } from "@reelhand/state/runtime";
import { t } from "@reelhand/translations";
import type { IconComponent } from "@reelhand/ui/icons";
import {
	createOptions,
	openPicker,
	type Picker,
	type PickerOption,
} from "../../components/sheet/picker";
import type { IconAction } from "../action";
import { submitCommands } from "../commands";

type OperationPicker<Value> = Omit<Picker<Value>, "onSelect"> & {
	icon: IconComponent;
	createOperation: (value: Value) => DownloaderOperation;
};

/** Creates an action that asks for a value and then sends the matching operation to a downloader. */
export const createOperationPickerAction = <Value>(
	runtime: Runtime,
	serviceId: string,
	{ icon, createOperation, ...picker }: OperationPicker<Value>,
): IconAction => ({
	label: picker.label,
	icon,
	writesTo: [serviceId],
	onPress: () =>
		openPicker({
			...picker,
			onSelect: (value) =>
				submitCommands(runtime, [createDownloaderCommand(serviceId, createOperation(value))]),
		}),
});

export const createCategoryOptions = (categories: string[] = []): PickerOption<string | null>[] =>
	createOptions([null, ...categories], (category) => category ?? t("downloads.defaultCategory"));
