import { INTENT_NAMES } from "@reelhand/companion/intents/names";
import type { PushMessage } from "@reelhand/companion/ports";
import { t } from "@reelhand/translations";
import { router } from "expo-router";
import { useEffect } from "react";
import Toast from "react-native-toast-message";
import { closeAllSheets } from "../components/sheet/store";
import { useAppPorts } from "../ports";

const handlePushMessage = ({ title, body, path, wasTapped }: PushMessage): void => {
	const openScreen = (): void => {
		closeAllSheets();
		router.navigate(path);
	};
	if (wasTapped) {
		openScreen();
	} else {
		Toast.show({ type: "info", text1: title, text2: body, onPress: openScreen });
	}
};

/** Opens the right screen for a notification or a launcher shortcut. */
export const useSystemEntryPoints = (): void => {
	const { push, offerShortcuts } = useAppPorts();
	useEffect(() => {
		void push?.register();
		return push?.onMessage(handlePushMessage);
	}, [push]);
	useEffect(
		() =>
			offerShortcuts?.(
				INTENT_NAMES.map((id) => ({ id, title: t(`companion.intent.${id}`) })),
				(id) => {
					closeAllSheets();
					router.push(`/intent/${id}`);
				},
			),
		[offerShortcuts],
	);
};
