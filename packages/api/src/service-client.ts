import type { Service, ServiceSecrets, ServiceType } from "@reelhand/models/service";
import { type ReadConnection, ServiceClient } from "./http/connection";
import type { ServiceProtocol } from "./http/protocol";
import type { Transport } from "./http/transport";
import { managerProtocol } from "./manager/protocol";
import { fetchManagerVersion } from "./manager/system";
import { sabnzbdProtocol } from "./sabnzbd/protocol";
import { fetchSabnzbdVersion } from "./sabnzbd/queue";
import { unraidProtocol } from "./unraid/protocol";
import { fetchUnraidVersion } from "./unraid/system";

const PROTOCOLS: Record<ServiceType, ServiceProtocol> = {
	movies: managerProtocol,
	series: managerProtocol,
	downloader: sabnzbdProtocol,
	server: unraidProtocol,
};

const VERSION_FETCHERS: Record<ServiceType, (connection: ReadConnection) => Promise<string>> = {
	movies: fetchManagerVersion,
	series: fetchManagerVersion,
	downloader: fetchSabnzbdVersion,
	server: fetchUnraidVersion,
};

export const createServiceClient = (
	transport: Transport,
	service: Service,
	secrets: ServiceSecrets,
): ServiceClient =>
	new ServiceClient({ transport, service, secrets, protocol: PROTOCOLS[service.type] });

/** Calls the product's status endpoint, which also verifies the API key. */
export const fetchServiceVersion = (connection: ReadConnection): Promise<string> =>
	VERSION_FETCHERS[connection.service.type](connection);
