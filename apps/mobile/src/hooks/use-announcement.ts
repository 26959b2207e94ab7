import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has VoiceOver speak `text` when it appears or changes. iOS has no live regions. */
export const useAnnouncement = (text: string | undefined): void =>
	useEffect(() => {
		if (text && Platform.OS === "ios") {
			AccessibilityInfo.announceForAccessibility(text);
		}
	}, [text]);
