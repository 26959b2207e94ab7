const MAX_URL_LENGTH = 2000;

export type BaseUrlError =
	"urlRequired" | "urlScheme" | "urlInvalid" | "urlCredentials" | "urlQuery";

type BaseUrlResult = { url: string; error?: undefined } | { url?: undefined; error: BaseUrlError };

/** Normalizes typed input to `scheme://host[:port][/path]` without a trailing slash. */
export const parseBaseUrl = (input: string): BaseUrlResult => {
	const text = input.trim();
	if (text === "") {
		return { error: "urlRequired" };
	}
	if (!/^https?:\/\//i.test(text)) {
		return { error: "urlScheme" };
	}
	if (text.length > MAX_URL_LENGTH || /\s/.test(text) || !URL.canParse(text)) {
		return { error: "urlInvalid" };
	}
	const url = new URL(text);
	// The URL is stored outside the secure store, so it must not carry credentials.
	if (url.username || url.password) {
		return { error: "urlCredentials" };
	}
	if (url.search || url.hash) {
		return { error: "urlQuery" };
	}
	return { url: url.origin + url.pathname.replace(/\/+$/, "") };
};

export const isHttpsUrl = (url: string): boolean => url.startsWith("https://");

export const getOrigin = (url: string): string => new URL(url).origin;

/** True if `text` is an absolute http or https URL. Other schemes could launch apps or scripts. */
export const isWebUrl = (text: string): boolean =>
	/^https?:\/\/\S+$/i.test(text) && URL.canParse(text);
