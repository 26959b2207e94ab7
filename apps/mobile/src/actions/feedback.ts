import { SECOND_MS } from "@reelhand/models/units";
import { t } from "@reelhand/translations";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const TOAST_DURATIONS_MS = { success: 3 * SECOND_MS, error: 8 * SECOND_MS };

export const showToast = (type: keyof typeof TOAST_DURATIONS_MS, message: string): void => {
	Toast.show({ type, text1: message, visibilityTime: TOAST_DURATIONS_MS[type] });
	AccessibilityInfo.announceForAccessibility(message);
};

export const showSuccess = (message: string): void => {
	showToast("success", message);
	void notificationAsync(NotificationFeedbackType.Success);
};

export const showError = (message: string): void => {
	showToast("error", message);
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
