import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

// The headless shell comes first, because it opens a browser context with far less work.
const EXECUTABLE_NAMES = [
	"chromium-headless-shell",
	"chromium",
	"chromium-browser",
	"google-chrome",
];

const findChromiumPath = () => {
	const directories = (process.env.PATH ?? "").split(delimiter);
	const candidates = EXECUTABLE_NAMES.flatMap((name) =>
		directories.map((directory) => join(directory, name)),
	);
	const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
	if (!path) {
		throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
	}
	return path;
};

export const getLaunchOptions = () => ({
	executablePath: findChromiumPath(),
	// Every host but loopback fails to resolve, so no test can leave the machine.
	args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1"],
});

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const TV_VIEWPORT = { width: 1920, height: 1080 };
