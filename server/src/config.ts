export type HttpConfig = {
	requestsPerMinute: number;
	/** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
	trustedProxyCount: number;
};

export type ServerConfig = HttpConfig & { databaseUrl: string; host: string; port: number };

export class ConfigError extends Error {}

const readInteger = (
	environment: NodeJS.ProcessEnv,
	name: string,
	defaultValue: number,
): number => {
	const text = environment[name]?.trim() || String(defaultValue);
	if (!/^\d+$/.test(text)) {
		throw new ConfigError(`${name} must be a non-negative integer, but is "${text}".`);
	}
	return Number(text);
};

export const readServerConfig = (environment: NodeJS.ProcessEnv): ServerConfig => {
	const databaseUrl = environment.DATABASE_URL?.trim();
	if (!databaseUrl) {
		throw new ConfigError(
			"DATABASE_URL is not set. Set it to a PostgreSQL address such as postgresql://user:password@host/reelhand.",
		);
	}
	return {
		databaseUrl,
		host: environment.HOST?.trim() || "127.0.0.1",
		port: readInteger(environment, "PORT", 4000),
		requestsPerMinute: readInteger(environment, "REQUESTS_PER_MINUTE", 300),
		trustedProxyCount: readInteger(environment, "TRUSTED_PROXY_COUNT", 0),
	};
};
