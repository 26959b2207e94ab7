import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";

export const DATABASE_URL = process.env.DATABASE_URL ?? "";
export const SABNZBD_URL = process.env.SABNZBD_URL ?? "";
export const REPLIES_DIRECTORY = process.env.REPLIES_DIRECTORY ?? "";

export const PROPERTY_TEST_OPTIONS = { seed: 20_270_108, numRuns: 300 };

export const readRecording = (name: string) => readFileSync(join(REPLIES_DIRECTORY, name), "utf8");

export const migrateTestDatabase = () => {
	if (DATABASE_URL) {
		execFileSync("npm", ["run", "migrate", "--workspace", "server"], { stdio: "pipe" });
	}
};
