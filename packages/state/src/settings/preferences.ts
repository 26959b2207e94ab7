import type { Preferences } from "@reelhand/models/settings";
import type { Runtime } from "../runtime";
import { editSettings } from "./commit";

export const setPreference = <Name extends keyof Preferences>(
	runtime: Runtime,
	name: Name,
	value: Preferences[Name],
): void => editSettings(runtime, [{ kind: "preference", id: name, value: { [name]: value } }]);
