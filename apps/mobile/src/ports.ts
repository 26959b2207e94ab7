import type { IntentName } from "@reelhand/companion/intents/names";
import type { CompanionPorts, Push } from "@reelhand/companion/ports";
import type { StatePorts } from "@reelhand/state/ports";
import type { Pbkdf2 } from "@reelhand/vault/cipher";
import { createContext, use } from "react";

export type PickedFile = { name: string; sizeBytes: number; readBytes: () => Promise<Uint8Array> };

export type FileAccess = {
	/** Resolves to null if the user cancels. */
	pickFile: () => Promise<PickedFile | null>;
	exportFile: (name: string, text: string) => Promise<void>;
};

/** Offers `shortcuts` on the app's launcher icon. Returns a function that removes `onSelect`. */
export type LauncherShortcuts = (
	shortcuts: { id: IntentName; title: string }[],
	onSelect: (id: string) => void,
) => () => void;

export type AppPorts = StatePorts &
	CompanionPorts & {
		pbkdf2: Pbkdf2;
		files: FileAccess;
		offerShortcuts?: LauncherShortcuts;
		push?: Push;
	};

export const AppPortsContext = createContext<AppPorts | null>(null);

export const useAppPorts = (): AppPorts => {
	const ports = use(AppPortsContext);
	if (!ports) {
		throw new Error("useAppPorts must be called inside AppPortsContext");
	}
	return ports;
};
