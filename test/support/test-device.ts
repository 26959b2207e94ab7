import { randomUUID } from "node:crypto";
import { fetchTransport, type Transport } from "@reelhand/api/http/transport";
import { createServiceClient } from "@reelhand/api/service-client";
import type { Service, ServiceSecrets } from "@reelhand/models/service";
import { createRuntime } from "@reelhand/state/create-runtime";
import { storedEntitlement } from "@reelhand/state/entitlement";
import type { StatePorts } from "@reelhand/state/ports";
import { fetchServiceQuery } from "@reelhand/state/query/cache-access";
import type { ServiceQuery } from "@reelhand/state/query/descriptor";
import type { Runtime } from "@reelhand/state/runtime";
import { writeStoredValue } from "@reelhand/state/storage/stored-value";
import { createFakeServiceDraft, type FakeServiceName } from "../../dev/logins";
import { nodeCipher } from "./node-crypto";

export const createMemoryStore = (checkWrite = (_value: string) => {}) => {
	const values = new Map<string, string>();
	return {
		values,
		read: (key: string) => values.get(key),
		write: (key: string, value: string) => {
			checkWrite(value);
			values.set(key, value);
		},
		remove: (key: string) => void values.delete(key),
		listKeys: () => [...values.keys()],
	};
};

/** An unlocked app on in-memory storage and real HTTP. `createRuntime(device.ports)` relaunches it. */
export const createTestDevice = (overrides: Partial<StatePorts> = {}) => {
	const networkListeners: ((isOnline: boolean) => void)[] = [];
	const stores = {
		settingsStore: createMemoryStore(),
		secretStore: createMemoryStore(),
		cacheStore: createMemoryStore(),
	};
	const ports: StatePorts = {
		...stores,
		transport: fetchTransport,
		cipher: nodeCipher,
		generateId: randomUUID,
		posterStore: {
			find: async () => undefined,
			save: async (_, name) => name,
			removeAll: () => {},
		},
		observeNetwork: (listener) => networkListeners.push(listener),
		observeForeground: () => {},
		...overrides,
	};
	const runtime = createRuntime(ports);
	setUnlocked(runtime, true);
	const setOnline = (isOnline: boolean) => {
		for (const listener of networkListeners) {
			listener(isOnline);
		}
	};
	return { runtime, ports, setOnline, ...stores };
};

export const setUnlocked = (runtime: Runtime, unlocked: boolean) =>
	writeStoredValue(runtime, storedEntitlement, {
		unlocked,
		source: unlocked ? "purchase" : "none",
		verifiedAt: null,
	});

/** Fetches `query` even if its data is fresh. */
export const refetchQuery = <Data>(runtime: Runtime, query: ServiceQuery<Data>) =>
	fetchServiceQuery(runtime, { ...query, minRefreshIntervalMs: 0 });

type ConnectionOptions = Partial<Service> & {
	secrets?: Partial<ServiceSecrets>;
	transport?: Transport;
};

const createTestClient = (
	serviceName: FakeServiceName,
	baseUrl: string,
	{ secrets, transport = fetchTransport, ...fields }: ConnectionOptions = {},
) => {
	const draft = createFakeServiceDraft(serviceName, baseUrl);
	return createServiceClient(
		transport,
		{ ...draft, id: serviceName, secretsRef: "", ...fields },
		{ ...draft.secrets, ...secrets },
	);
};

export const connectTo = (...args: Parameters<typeof createTestClient>) =>
	createTestClient(...args).createWriteConnection();
