const { readdirSync, readFileSync } = require("node:fs");
const { join } = require("node:path");
const { IOSConfig } = require("expo/config-plugins");

/** Adds the App Intents to the app's own target, because an extension's intents cannot open the app. */
module.exports = (config) =>
	readdirSync(__dirname)
		.filter((fileName) => fileName.endsWith(".swift"))
		.reduce(
			(result, filePath) =>
				IOSConfig.XcodeProjectFile.withBuildSourceFile(result, {
					filePath,
					contents: readFileSync(join(__dirname, filePath), "utf8"),
					overwrite: true,
				}),
			config,
		);
