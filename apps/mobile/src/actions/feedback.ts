import { SECOND_MS } from "@reelhand/models/units";
import { t } from "@reelhand/translations";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export const showSuccess = (message: string): void => {
	Toast.show({ type: "success", text1: message, visibilityTime: 3 * SECOND_MS });
	AccessibilityInfo.announceForAccessibility(message);
	void notificationAsync(NotificationFeedbackType.Success);
};

export const showError = (message: string): void => {
	Toast.show({ type: "error", text1: message, visibilityTime: 8 * SECOND_MS });
	AccessibilityInfo.announceForAccessibility(message);
	void notificationAsync(NotificationFeedbackType.Error);
};

/** Runs an event handler and reports an exception, such as a failed write to storage. */
export const runHandler = async (handler: () => unknown): Promise<void> => {
	try {
		await handler();
	} catch {
		showError(t("errors.unexpected"));
	}
};
