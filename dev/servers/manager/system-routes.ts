import { PRODUCT_NAMES } from "@reelhand/models/service";
import { getManagerType } from "@reelhand/models/title";
import { GIBIBYTE, MEBIBYTE } from "@reelhand/models/units";
import { Hono } from "hono";
import { formatInstant } from "../clock-format";
import type { FakeApp, FakeEnv } from "../fake-server";
import { requireFound } from "./http";
import { FAKE_QUALITY_PROFILES, FAKE_TAGS, type FakeManager } from "./state";
import type { FakeBackup } from "./types";

const RESTART_DELAY_MS = 1500;

export const createSystemRoutes = (manager: FakeManager): FakeApp => {
	const appName = PRODUCT_NAMES[getManagerType(manager.kind)];
	const version = manager.kind === "movie" ? "6.0.4.10291" : "4.0.19.2979";
	let restoredBackup: FakeBackup | undefined;
	return new Hono<FakeEnv>()
		.get("/system/status", (context) =>
			context.json({
				appName,
				instanceName: appName,
				version,
				urlBase: "",
				startTime: formatInstant(manager.startedAt),
			}),
		)
		.get("/health", (context) => context.json(manager.healthChecks))
		.get("/tag", (context) => context.json(FAKE_TAGS))
		.get("/qualityprofile", (context) =>
			manager.faults.failsProfiles
				? context.json({ message: "database is locked" }, 500)
				: context.json(FAKE_QUALITY_PROFILES),
		)
		.get("/rootfolder", (context) =>
			context.json(
				manager.rootFolderPaths.map((path, index) => ({
					id: index + 1,
					path,
					accessible: true,
					freeSpace: (index === 0 ? 11_800 : 640) * GIBIBYTE,
					unmappedFolders: [],
				})),
			),
		)
		.get("/system/backup", (context) =>
			context.json(
				manager.backups.map(({ id, type, createdAt }) => ({
					id,
					type,
					name: `${appName.toLowerCase()}_backup_v${version}_${formatInstant(createdAt).slice(0, 10)}.zip`,
					size: 18 * MEBIBYTE,
					time: formatInstant(createdAt),
				})),
			),
		)
		.post("/system/backup/restore/:id", (context) => {
			restoredBackup = requireFound(
				manager.backups.find((backup) => backup.id === Number(context.req.param("id"))),
			);
			return context.json({ restartRequired: true });
		})
		.post("/system/restart", (context) => {
			setTimeout(() => {
				manager.startedAt = Date.now();
				manager.apiKey = restoredBackup?.apiKey ?? manager.apiKey;
			}, RESTART_DELAY_MS);
			return context.json({ restarting: true });
		});
};
