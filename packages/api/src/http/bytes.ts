import { sumBy } from "@reelhand/models/collections";

export const concatenateBytes = (chunks: Uint8Array[]): Uint8Array<ArrayBuffer> => {
	const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
	let offset = 0;
	for (const chunk of chunks) {
		bytes.set(chunk, offset);
		offset += chunk.length;
	}
	return bytes;
};
