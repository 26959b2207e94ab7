import type { WriteConnection } from "@reelhand/api/http/connection";
import { sendDownloaderOperation } from "@reelhand/api/sabnzbd/operations";
import { fetchDownloaderQueue } from "@reelhand/api/sabnzbd/queue";
import { MEBIBYTE } from "@reelhand/models/units";

/** Leaves the server paused, with an empty queue and a 2 MB/s limit. */
export const resetSabnzbd = async (connection: WriteConnection) => {
	await sendDownloaderOperation(connection, { type: "pauseAll" });
	await sendDownloaderOperation(connection, { type: "limitSpeed", bytesPerSecond: 2 * MEBIBYTE });
	for (const job of (await fetchDownloaderQueue(connection)).items) {
		await sendDownloaderOperation(connection, {
			type: "deleteJob",
			jobId: job.id,
			deleteData: true,
		});
	}
};
