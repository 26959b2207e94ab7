import { fetchTransport } from "@reelhand/api/http/transport";
import { createPortablePorts } from "@reelhand/device/portable-ports";
import type { KeyValueStore, PosterStore, StatePorts } from "@reelhand/state/ports";
import { getDocumentAsync } from "expo-document-picker";
import type { FileAccess } from "../../apps/mobile/src/ports";

/** Stands in for the secure store, which browsers lack. */
export const createLocalStore = (namespace: string): KeyValueStore => ({
	read: (key) => localStorage.getItem(`${namespace}:${key}`) ?? undefined,
	write: (key, value) => localStorage.setItem(`${namespace}:${key}`, value),
	remove: (key) => localStorage.removeItem(`${namespace}:${key}`),
});

const posterUrls = new Map<string, string>();

const registerPoster = (key: string, blob: Blob): string => {
	const url = URL.createObjectURL(blob);
	posterUrls.set(key, url);
	return url;
};

const browserPosterStore: PosterStore = {
	find: async (serviceId, name) => {
		const key = `/${serviceId}/${name}`;
		const response = posterUrls.has(key)
			? undefined
			: await caches.match(key, { cacheName: serviceId });
		return response ? registerPoster(key, await response.blob()) : posterUrls.get(key);
	},
	save: async (serviceId, name, bytes) => {
		const key = `/${serviceId}/${name}`;
		const blob = new Blob([bytes], { type: "image/jpeg" });
		await (await caches.open(serviceId)).put(key, new Response(blob));
		return registerPoster(key, blob);
	},
	removeAll: (serviceId) => void caches.delete(serviceId),
};

export const createBrowserPorts = (): StatePorts => ({
	...createPortablePorts(),
	transport: fetchTransport,
	secretStore: createLocalStore("secure-store"),
	posterStore: browserPosterStore,
});

export const browserFiles: FileAccess = {
	pickFile: async () => {
		const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
		return file
			? {
					name: file.name,
					sizeBytes: file.size,
					readBytes: async () => new Uint8Array(await file.arrayBuffer()),
				}
			: null;
	},
	exportFile: async (name, text) => {
		Object.assign(document.createElement("a"), {
			download: name,
			href: URL.createObjectURL(new Blob([text])),
		}).click();
	},
};
