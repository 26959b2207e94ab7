import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { createInterface } from "node:readline";
import { crc32 } from "node:zlib";
import type { NzbFile } from "@reelhand/models/downloader";
import { MEBIBYTE } from "@reelhand/models/units";

const LINE_LENGTH = 128;
const ARTICLE_BYTES = 2048 * LINE_LENGTH;

// yEnc adds 42 to each byte, so a file of "7" characters encodes to "a" characters.
const ARTICLE_CRC = crc32(Buffer.alloc(ARTICLE_BYTES, "7")).toString(16).padStart(8, "0");
const ENCODED_ARTICLE = `${"a".repeat(LINE_LENGTH)}\r\n`.repeat(ARTICLE_BYTES / LINE_LENGTH);

/** Creates an NZB whose message ids describe their own articles. With `isAvailable` off, the job fails. */
export const createNzb = (name: string, { mebibytes = 400, isAvailable = true } = {}): NzbFile => {
	const articleCount = (mebibytes * MEBIBYTE) / ARTICLE_BYTES;
	const domain = `${randomUUID()}.${isAvailable ? "available" : "missing"}`;
	const segments = Array.from(
		{ length: articleCount },
		(_, index) =>
			`<segment bytes="${ARTICLE_BYTES}" number="${index + 1}">${index + 1}of${articleCount}@${domain}</segment>`,
	);
	const xml = `<?xml version="1.0" encoding="UTF-8"?>
		<nzb xmlns="http://www.newzbin.com/DTD/2003/nzb">
			<file poster="test" date="${Math.floor(Date.now() / 1000) - 3600}" subject="&quot;payload.bin&quot; yEnc (1/${articleCount})">
				<groups><group>alt.binaries.test</group></groups>
				<segments>${segments.join("")}</segments>
			</file>
		</nzb>`;
	return { name: `${name}.nzb`, bytes: new TextEncoder().encode(xml) };
};

const answerCommand = (line: string) => {
	const [, messageId, partText, countText] =
		/^(?:BODY|ARTICLE) (<(\d+)of(\d+)@.+\.available>)/i.exec(line) ?? [];
	if (!messageId) {
		return /^QUIT/i.test(line) ? "205 Bye\r\n" : "430 No such article\r\n";
	}
	const part = Number(partText);
	return [
		`222 0 ${messageId}`,
		`=ybegin part=${part} line=${LINE_LENGTH} size=${Number(countText) * ARTICLE_BYTES} name=payload.bin`,
		`=ypart begin=${(part - 1) * ARTICLE_BYTES + 1} end=${part * ARTICLE_BYTES}`,
		`${ENCODED_ARTICLE}=yend size=${ARTICLE_BYTES} part=${part} pcrc32=${ARTICLE_CRC}`,
		".\r\n",
	].join("\r\n");
};

/** Starts an NNTP server on loopback that serves the articles of `createNzb`, and returns its port. */
export const startNewsServer = async () => {
	const server = createServer((socket) => {
		socket.write("200 Ready\r\n");
		createInterface({ input: socket })
			.on("line", (line) => socket.write(answerCommand(line)))
			.on("error", () => socket.destroy());
	});
	await once(server.listen(0, "127.0.0.1"), "listening");
	return (server.address() as AddressInfo).port;
};
