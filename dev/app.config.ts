import { join } from "node:path";
import { type ConfigContext, type ExpoConfig, getConfig } from "expo/config";

export default ({ projectRoot }: ConfigContext): ExpoConfig => {
	const { exp } = getConfig(join(projectRoot, "../apps/mobile"), { skipPlugins: true });
	return {
		name: exp.name,
		slug: exp.slug,
		scheme: exp.scheme,
		version: exp.version,
		userInterfaceStyle: exp.userInterfaceStyle,
		platforms: ["web"],
		web: { output: "single", favicon: "../apps/mobile/assets/icon.png" },
		experiments: { reactCompiler: true },
		extra: {
			firstFreeVersion: exp.extra?.firstFreeVersion,
			syncServerUrl: "http://127.0.0.1:18100",
		},
	};
};
