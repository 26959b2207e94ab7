import { join } from "node:path";
import { type ConfigContext, type ExpoConfig, getConfig } from "expo/config";

const SHARED_PLUGIN_NAMES = ["expo-secure-store", "expo-build-properties", "expo-font"];

const getIconPath = (size: string): string => `./assets/icon-${size}.png`;

// The TV app is the same product in the stores, so its identity and network settings come from the phone app.
export default ({ projectRoot }: ConfigContext): ExpoConfig => {
	const { exp: phone } = getConfig(join(projectRoot, "../mobile"));
	return {
		name: phone.name,
		slug: phone.slug,
		scheme: phone.scheme,
		version: phone.version,
		icon: "../mobile/assets/icon.png",
		userInterfaceStyle: "dark",
		platforms: ["ios", "android"],
		ios: {
			bundleIdentifier: phone.ios?.bundleIdentifier,
			buildNumber: phone.ios?.buildNumber,
			infoPlist: { NSAppTransportSecurity: phone.ios?.infoPlist?.NSAppTransportSecurity },
		},
		android: {
			package: phone.android?.package,
			allowBackup: false,
			versionCode: (phone.android?.versionCode ?? 0) + 1,
			blockedPermissions: phone.android?.blockedPermissions,
		},
		plugins: [
			"expo-router",
			...(phone.plugins ?? []).filter(([name]) => SHARED_PLUGIN_NAMES.includes(name)),
			[
				"@react-native-tvos/config-tv",
				{
					isTV: true,
					androidTVRequired: true,
					androidTVBanner: getIconPath("320x180"),
					appleTVImages: {
						icon: getIconPath("1280x768"),
						iconSmall: getIconPath("400x240"),
						iconSmall2x: getIconPath("800x480"),
						topShelf: getIconPath("1920x720"),
						topShelf2x: getIconPath("3840x1440"),
						topShelfWide: getIconPath("2320x720"),
						topShelfWide2x: getIconPath("4640x1440"),
					},
				},
			],
		],
		experiments: { reactCompiler: true },
		extra: { syncServerUrl: phone.extra?.syncServerUrl },
	};
};
