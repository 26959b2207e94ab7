import { join } from "node:path";
import { type ConfigContext, type ExpoConfig, getConfig } from "expo/config";

export default ({ projectRoot }: ConfigContext): ExpoConfig => {
	const { name, slug, scheme, version, platforms, experiments, extra } = getConfig(
		join(projectRoot, ".."),
		{ skipPlugins: true },
	).exp;
	return {
		name,
		slug,
		scheme,
		version,
		platforms,
		experiments,
		extra,
		web: { output: "single", favicon: "../../apps/mobile/assets/icon.png" },
	};
};
