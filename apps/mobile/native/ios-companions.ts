import { ExtensionStorage } from "@bacons/apple-targets";
import type { WatchLink } from "@reelhand/companion/ports";
import type { Snapshot } from "@reelhand/companion/snapshot";
import Constants from "expo-constants";
import { updateApplicationContext, watchEvents } from "react-native-watch-connectivity";
import { updateIosWidget } from "./ios-widget";

export const publishIosSnapshot = (snapshot: Snapshot): void => {
	updateIosWidget(snapshot);
	updateApplicationContext({ json: JSON.stringify(snapshot.watch) });
	// The App Intents read this key.
	new ExtensionStorage(Constants.expoConfig?.extra?.appGroup).set(
		"voiceSnapshot",
		JSON.stringify(snapshot.voice),
	);
};

export const listenToAppleWatch: WatchLink = (handleRequest) => {
	watchEvents.on("message", async (message, reply) =>
		reply?.({ json: await handleRequest(String(message.json)) }),
	);
};
