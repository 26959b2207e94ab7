import { addListener, initial, maxCount, setItems } from "expo-quick-actions";
import type { LauncherShortcuts } from "../src/ports";

export const offerShortcuts: LauncherShortcuts = (shortcuts, onSelect) => {
	void setItems(shortcuts.slice(0, maxCount));
	if (initial) {
		onSelect(initial.id);
	}
	const subscription = addListener((action) => onSelect(action.id));
	return () => subscription.remove();
};
