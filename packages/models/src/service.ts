export const SERVICE_TYPES = ["movies", "series", "downloader", "server"] as const;
export type ServiceType = (typeof SERVICE_TYPES)[number];

export const PRODUCT_NAMES: Record<ServiceType, string> = {
	movies: "Radarr",
	series: "Sonarr",
	downloader: "SABnzbd",
	server: "Unraid",
};

export const MANAGER_TYPES: readonly ServiceType[] = ["movies", "series"];

/** A self-signed certificate that the user accepted for one scheme, host and port. */
export type CertificatePin = {
	origin: string;
	/** SHA-256 of the DER-encoded leaf certificate, in lower-case hex. */
	fingerprint: string;
};

/** How the proxy at a plain-HTTP origin refused a request without credentials when the user set it up. */
export type ProxyChallenge = { origin: string; signature: string };

export type Service = {
	id: string;
	type: ServiceType;
	name: string;
	baseUrl: string;
	/** A second address of the same server, for use outside the home network. */
	alternateUrl: string | null;
	/** Secure-store key of the service's `ServiceSecrets`. Changed secrets get a new key. */
	secretsRef: string;
	certificatePins: CertificatePin[];
	proxyChallenges: ProxyChallenge[];
};

export type SecretHeader = { name: string; value: string };

export type ServiceSecrets = {
	apiKey: string;
	basicUser: string;
	basicPassword: string;
	headers: SecretHeader[];
};

export const EMPTY_SECRETS: ServiceSecrets = {
	apiKey: "",
	basicUser: "",
	basicPassword: "",
	headers: [],
};

export const listSecretValues = ({ apiKey, basicPassword, headers }: ServiceSecrets): string[] =>
	[apiKey, basicPassword, ...headers.map((header) => header.value)].filter((value) => value !== "");

export const SERVICE_STATUSES = ["unknown", "online", "offline", "authError"] as const;
export type ServiceStatus = (typeof SERVICE_STATUSES)[number];

export type ServiceHealth = {
	serviceId: string;
	status: ServiceStatus;
	version: string | null;
	lastCheckedAt: number | null;
};

export const getServiceUrls = (service: Pick<Service, "baseUrl" | "alternateUrl">): string[] =>
	service.alternateUrl ? [service.baseUrl, service.alternateUrl] : [service.baseUrl];

export const filterServices = (services: Service[], types: readonly ServiceType[]): Service[] =>
	services.filter((service) => types.includes(service.type));
