import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileAccess } from "../src/ports";

export const deviceFiles: FileAccess = {
	pickFile: async () => {
		const asset = (await getDocumentAsync()).assets?.[0];
		if (!asset) {
			return null;
		}
		const file = new File(asset.uri);
		return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
	},
	exportFile: async (name, text) => {
		const file = new File(Paths.cache, name);
		file.create({ overwrite: true });
		file.write(text);
		await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
	},
};
