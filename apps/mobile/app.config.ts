import type { ExpoConfig } from "expo/config";

const VERSION = "2.0.0";
const BUNDLE_ID = "app.reelhand";

const APP_GROUP = `group.${BUNDLE_ID}`;

const WIDGET = {
	name: "UpcomingWidget",
	label: "Upcoming",
	description: "Your next five releases.",
};

const FONT_FILES = { 400: "400Regular", 500: "500Medium", 600: "600SemiBold" };

const fontDefinitions = Object.entries(FONT_FILES).map(([weight, name]) => ({
	weight: Number(weight),
	path: `../../node_modules/@expo-google-fonts/rubik/${name}/Rubik_${name}.ttf`,
}));

const config: ExpoConfig = {
	name: "Reelhand",
	slug: "reelhand",
	scheme: "reelhand",
	version: VERSION,
	icon: "./assets/icon.png",
	userInterfaceStyle: "automatic",
	platforms: ["ios", "android"],
	ios: {
		bundleIdentifier: BUNDLE_ID,
		// A receipt reports the build number as the original version, so it must not be below firstFreeVersion.
		buildNumber: VERSION,
		supportsTablet: true,
		appleTeamId: process.env.APPLE_TEAM_ID,
		entitlements: { "com.apple.security.application-groups": [APP_GROUP] },
		infoPlist: {
			ReelhandAppGroup: APP_GROUP,
			// Home servers often use plain HTTP, also at VPN addresses that do not count as local.
			NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
			NSLocalNetworkUsageDescription: "Reelhand connects to your servers on this network.",
		},
	},
	android: {
		package: BUNDLE_ID,
		// Even, because the TV app takes the next number.
		versionCode: 200_000,
		blockedPermissions: [
			"SYSTEM_ALERT_WINDOW",
			"READ_EXTERNAL_STORAGE",
			"WRITE_EXTERNAL_STORAGE",
		].map((name) => `android.permission.${name}`),
		// Keystore keys do not leave a device, so a system backup would restore services without their secrets.
		allowBackup: false,
		adaptiveIcon: {
			foregroundImage: "./assets/mark-light.png",
			monochromeImage: "./assets/mark-light.png",
			backgroundColor: "#1c1918",
		},
	},
	plugins: [
		"expo-router",
		"expo-background-task",
		"expo-quick-actions",
		"@bacons/apple-targets",
		"./targets/intents/plugin.js",
		[
			"expo-widgets",
			{
				groupIdentifier: APP_GROUP,
				bundleIdentifier: `${BUNDLE_ID}.widgets`,
				widgets: [
					{
						name: WIDGET.name,
						displayName: WIDGET.label,
						description: WIDGET.description,
						supportedFamilies: ["systemMedium"],
					},
				],
			},
		],
		// The periodic update only redraws saved data, so that day labels stay right.
		[
			"react-native-android-widget",
			{
				widgets: [
					{
						...WIDGET,
						minWidth: "250dp",
						minHeight: "140dp",
						targetCellWidth: 4,
						targetCellHeight: 2,
						resizeMode: "horizontal|vertical",
						updatePeriodMillis: 1_800_000,
					},
				],
			},
		],
		["expo-secure-store", { faceIDPermission: false }],
		["expo-build-properties", { android: { usesCleartextTraffic: true } }],
		[
			"expo-font",
			{
				ios: { fonts: fontDefinitions.map(({ path }) => path) },
				android: { fonts: [{ fontFamily: "Rubik", fontDefinitions }] },
			},
		],
		[
			"expo-splash-screen",
			{
				image: "./assets/mark-dark.png",
				imageWidth: 220,
				backgroundColor: "#f4f1ed",
				dark: { image: "./assets/mark-light.png", backgroundColor: "#1c1918" },
			},
		],
	],
	experiments: { typedRoutes: true, reactCompiler: true },
	extra: {
		/** Whoever first downloaded an earlier version paid for it and keeps full access. */
		firstFreeVersion: "2.0.0",
		appGroup: APP_GROUP,
		syncServerUrl: process.env.REELHAND_SYNC_URL ?? "",
	},
};

export default config;
