import type { Problem } from "@reelhand/models/problems";
import type { Runtime } from "@reelhand/state/runtime";
import { createArchiveNotificationCommand } from "@reelhand/state/server/commands";
import { t } from "@reelhand/translations";
import { BackupIcon } from "@reelhand/ui/icons";
import { router } from "expo-router";
import type { Action } from "../action";
import { createCommandAction } from "../commands";
import { openWarnings } from "../downloads/warnings-sheet";
import { createServicePageAction, createWebPageAction, openServiceEditor } from "../navigation";
import { createContainerAction } from "./power-actions";

/** Returns the action that mends `problem`, or that leads to where it can be mended. */
export const createRemedyAction = (runtime: Runtime, problem: Problem): Action => {
	if (problem.type === "blockedDownloads") {
		return {
			label: t("server.remedy.review"),
			onPress: () => router.navigate("/downloads?view=queue"),
		};
	}
	const { service } = problem;
	switch (problem.type) {
		case "serviceOffline":
		case "serviceAuthError":
			return { label: t("details.edit"), onPress: () => openServiceEditor(service.id) };
		case "serviceContainerStopped":
			return createContainerAction(runtime, problem.server.id, problem.container, "start");
		case "containerStopped":
			return createContainerAction(runtime, service.id, problem.container, "start");
		case "notification":
			return createCommandAction(runtime, { label: t("server.remedy.archive"), icon: BackupIcon }, [
				createArchiveNotificationCommand(service.id, problem.notification.id),
			]);
		case "healthCheck":
			return createWebPageAction(t("server.remedy.help"), problem.check.wikiUrl ?? service.baseUrl);
		case "downloaderWarnings":
			return { label: t("server.remedy.review"), onPress: () => openWarnings(runtime, service) };
		// Array and disk problems are mended in Unraid's own interface.
		default:
			return createServicePageAction(runtime, t("server.remedy.open"), service);
	}
};
