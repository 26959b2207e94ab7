import type { Service, ServiceSecrets } from "@reelhand/models/service";
import { secretsSchema } from "@reelhand/models/settings-schema";
import type { Runtime } from "../runtime";
import { createTypeGuard, readMirroredValue, type TypeGuard } from "../storage/mirrored-value";

/** Returns undefined if the value is missing or the secure store cannot be read now. */
export const readSecret = <Value>(
	runtime: Runtime,
	key: string,
	isValid: TypeGuard<Value>,
): Value | undefined => {
	try {
		return readMirroredValue(runtime.ports.secretStore, key, isValid).value;
	} catch {
		// The store throws before the first unlock after a reboot.
		return undefined;
	}
};

export const readServiceSecrets = (
	runtime: Runtime,
	service: Service,
): ServiceSecrets | undefined =>
	readSecret(runtime, service.secretsRef, createTypeGuard(secretsSchema));
