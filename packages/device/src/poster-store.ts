import type { PosterStore } from "@reelhand/state/ports";
import { Directory, File, Paths } from "expo-file-system";

// The system empties the cache directory when it needs space.
const getPosterDirectory = (serviceId: string): Directory =>
	new Directory(Paths.cache, "posters", serviceId);

export const devicePosterStore: PosterStore = {
	find: async (serviceId, name) => {
		const file = new File(getPosterDirectory(serviceId), name);
		return file.exists ? file.uri : undefined;
	},
	save: async (serviceId, name, bytes) => {
		const file = new File(getPosterDirectory(serviceId), name);
		file.create({ intermediates: true, overwrite: true });
		file.write(bytes);
		return file.uri;
	},
	removeAll: (serviceId) => {
		const directory = getPosterDirectory(serviceId);
		if (directory.exists) {
			directory.delete();
		}
	},
};
