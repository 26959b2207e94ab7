import uuid from "react-native-uuid";
import type { Runtime } from "./runtime";

/** Random bytes are passed in because the library's own source is `Math.random`. */
export const generateId = (runtime: Runtime): string =>
	uuid.v4({ random: [...runtime.ports.cipher.getRandomBytes(16)] });
