import Constants from "expo-constants";

type BuildConfig = { version: string; firstFreeVersion: string; syncServerUrl: string };

/** The values that app.config.ts fixes at build time. */
export const BUILD_CONFIG: BuildConfig = {
	version: Constants.expoConfig?.version ?? "",
	firstFreeVersion: Constants.expoConfig?.extra?.firstFreeVersion,
	syncServerUrl: Constants.expoConfig?.extra?.syncServerUrl,
};
