import type { StatePorts } from "@reelhand/state/ports";
import type { Pbkdf2 } from "@reelhand/vault/cipher";
import { createContext, use } from "react";

export type PickedFile = { name: string; sizeBytes: number; readBytes: () => Promise<Uint8Array> };

export type FileAccess = {
	/** Resolves to null if the user cancels. */
	pickFile: () => Promise<PickedFile | null>;
	exportFile: (name: string, text: string) => Promise<void>;
};

export type AppPorts = StatePorts & { pbkdf2: Pbkdf2; files: FileAccess };

export const AppPortsContext = createContext<AppPorts | null>(null);

export const useAppPorts = (): AppPorts => {
	const ports = use(AppPortsContext);
	if (!ports) {
		throw new Error("useAppPorts must be called inside AppPortsContext");
	}
	return ports;
};
