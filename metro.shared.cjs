const { getDefaultConfig } = require("expo/metro-config");

exports.createMetroConfig = (projectRoot) => {
	const config = getDefaultConfig(projectRoot);
	// Inline requires defer each module until its first use, so a launch runs only the first screen's code.
	config.transformer.getTransformOptions = async () => ({
		transform: { experimentalImportSupport: true, inlineRequires: true },
	});
	return config;
};
