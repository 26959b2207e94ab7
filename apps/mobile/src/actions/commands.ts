import { isDefined } from "@reelhand/models/collections";
import type { ServiceError } from "@reelhand/models/service-error";
import { type Command, runCommand } from "@reelhand/state/command";
import type { Runtime } from "@reelhand/state/runtime";
import { getServiceName, getSettings } from "@reelhand/state/settings/store";
import { describeServiceError } from "@reelhand/ui/describe-error";
import type { IconAction } from "./action";
import { showError, showSuccess } from "./feedback";

const describeCommandError = (runtime: Runtime, serviceId: string, error: ServiceError): string =>
	describeServiceError(error, getServiceName(getSettings(runtime), serviceId));

/** Runs `commands` concurrently and reports the outcome. Resolves to true if all succeeded. */
export const submitCommands = async (
	runtime: Runtime,
	commands: Command[],
	successMessage?: string,
): Promise<boolean> => {
	const results = await Promise.all(
		commands.map(async (command) => {
			const error = await runCommand(runtime, command);
			return error && describeCommandError(runtime, command.serviceId, error);
		}),
	);
	const errorMessages = [...new Set(results.filter(isDefined))];
	if (errorMessages.length > 0) {
		showError(errorMessages.join("\n"));
	} else if (successMessage) {
		showSuccess(successMessage);
	}
	return errorMessages.length === 0;
};

/** Creates an action that submits `commands` when pressed. */
export const createCommandAction = (
	runtime: Runtime,
	{ label, icon, successMessage }: Pick<IconAction, "label" | "icon"> & { successMessage?: string },
	commands: Command[],
): IconAction => ({
	label,
	icon,
	writesTo: commands.map((command) => command.serviceId),
	onPress: () => submitCommands(runtime, commands, successMessage),
});
