import { addListener, initial, maxCount, setItems } from "expo-quick-actions";
import type { LauncherShortcuts } from "../src/ports";

// `initial` stays set for the life of the process, while Android can mount the app more than once.
let launchAction = initial;

export const offerShortcuts: LauncherShortcuts = (shortcuts, onSelect) => {
	void setItems(shortcuts.slice(0, maxCount));
	if (launchAction) {
		onSelect(launchAction.id);
		launchAction = undefined;
	}
	const subscription = addListener((action) => onSelect(action.id));
	return () => subscription.remove();
};
