import {
	CONTAINER_OPERATIONS,
	type Container,
	type ContainerDetails,
	type ContainerOperation,
	type VirtualMachine,
	VM_OPERATIONS,
	type VmOperation,
} from "@reelhand/models/unraid";
import type { Command } from "@reelhand/state/command";
import type { Runtime } from "@reelhand/state/runtime";
import { createContainerCommand, createVmCommand } from "@reelhand/state/server/commands";
import { t } from "@reelhand/translations";
import { joinFacts } from "@reelhand/ui/format-number";
import {
	FileIcon,
	type IconComponent,
	PauseIcon,
	PlayIcon,
	RefreshIcon,
	StopIcon,
} from "@reelhand/ui/icons";
import { describeRunState } from "@reelhand/ui/statuses";
import { router } from "expo-router";
import { openConfirmation } from "../../components/sheet/confirmation";
import { openMenu } from "../../components/sheet/menu";
import type { IconAction } from "../action";
import { createCommandAction } from "../commands";
import { createWebPageAction } from "../navigation";

const OPERATION_ICONS: Record<ContainerOperation | VmOperation, IconComponent> = {
	start: PlayIcon,
	stop: StopIcon,
	restart: RefreshIcon,
	unpause: PlayIcon,
	pause: PauseIcon,
	resume: PlayIcon,
};

const createPowerAction = (
	runtime: Runtime,
	operation: ContainerOperation | VmOperation,
	command: Command,
	stopPrompt: { name: string; message: string },
): IconAction => {
	const action = createCommandAction(
		runtime,
		{ label: t(`server.operation.${operation}`), icon: OPERATION_ICONS[operation] },
		[command],
	);
	if (operation !== "stop") {
		return action;
	}
	return {
		...action,
		isDestructive: true,
		onPress: () =>
			openConfirmation({
				title: t("server.stopTitle", { name: stopPrompt.name }),
				message: stopPrompt.message,
				confirmLabel: action.label,
				onConfirm: action.onPress,
			}),
	};
};

export const createContainerAction = (
	runtime: Runtime,
	serviceId: string,
	{ id, name }: Container,
	operation: ContainerOperation,
): IconAction =>
	createPowerAction(runtime, operation, createContainerCommand(serviceId, id, operation), {
		name,
		message: t("server.stopContainerMessage"),
	});

export const openContainerMenu = (
	runtime: Runtime,
	serviceId: string,
	container: ContainerDetails,
	hasExtras: boolean,
): void => {
	const { id, name, webUrl } = container;
	const versionNote = !hasExtras && t("server.needsNewerApi");
	openMenu({ title: name, subtitle: joinFacts(container.image, versionNote) }, [
		...CONTAINER_OPERATIONS[container.state]
			.filter((operation) => hasExtras || operation !== "unpause")
			.map((operation) => createContainerAction(runtime, serviceId, container, operation)),
		hasExtras && {
			label: t("server.logs"),
			icon: FileIcon,
			onPress: () =>
				router.push({ pathname: "/logs", params: { serviceId, containerId: id, name } }),
		},
		webUrl ? createWebPageAction(t("server.openWebPage"), webUrl) : null,
	]);
};

export const openVmMenu = (
	runtime: Runtime,
	serviceId: string,
	{ id, name, state }: VirtualMachine,
): void => {
	const message = t("server.stopVmMessage");
	openMenu(
		{ title: name, subtitle: describeRunState(state).label },
		VM_OPERATIONS[state].map((operation) =>
			createPowerAction(runtime, operation, createVmCommand(serviceId, id, operation), {
				name,
				message,
			}),
		),
	);
};
