import type { ServiceClient } from "@reelhand/api/http/connection";
import { createServiceClient } from "@reelhand/api/service-client";
import { EMPTY_SECRETS, type Service } from "@reelhand/models/service";
import { ServiceError } from "@reelhand/models/service-error";
import { memoizePerRuntime, type Runtime } from "../runtime";
import { readServiceSecrets } from "../settings/secrets";
import { findService, getSettings } from "../settings/store";

const getClients = memoizePerRuntime(() => new Map<string, ServiceClient>());

/** Throws a `cancelled` error if the service has been deleted. */
export const getServiceClient = (runtime: Runtime, serviceId: string): ServiceClient => {
	const clients = getClients(runtime);
	const service = findService(getSettings(runtime), serviceId);
	const cachedClient = clients.get(serviceId);
	if (cachedClient && cachedClient.service === service) {
		return cachedClient;
	}
	clients.delete(serviceId);
	if (!service) {
		throw new ServiceError("cancelled");
	}
	const secrets = readServiceSecrets(runtime, service);
	const client = createServiceClient(runtime.ports.transport, service, secrets ?? EMPTY_SECRETS);
	// A client without secrets is not kept, because the secure store may become readable later.
	if (secrets) {
		clients.set(serviceId, client);
	}
	return client;
};

export const resetServiceAddresses = (runtime: Runtime): void => {
	for (const client of getClients(runtime).values()) {
		client.resetAddress();
	}
};

export const findReachableUrl = (runtime: Runtime, service: Service): Promise<string> =>
	getServiceClient(runtime, service.id)
		.getAddress()
		.catch(() => service.baseUrl);
