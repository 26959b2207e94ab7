import { hkdfSync } from "node:crypto";
import { hex } from "@scure/base";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { PROPERTY_TEST_OPTIONS } from "../../../test/support/environment";
import { nodeCipher } from "../../../test/support/node-crypto";
import { deriveSyncKeys, formatSyncCode, generateSyncCode, syncCodeField } from "./sync-code";

const createCode = (secret: Uint8Array) =>
	generateSyncCode({ ...nodeCipher, getRandomBytes: () => secret });

const CODE = createCode(Uint8Array.from({ length: 16 }, (_, index) => index));

describe("a sync code", () => {
	it.each([
		["dashes", formatSyncCode(CODE)],
		["lower case and spaces", ` ${formatSyncCode(CODE).toLowerCase().replaceAll("-", " ")}\n`],
		["O for 0 and l for 1", CODE.replaceAll("0", "O").replaceAll("1", "l")],
	])("is accepted with %s", (_, input) => {
		expect(syncCodeField.validateSync(input)).toBe(CODE);
	});

	it("is refused with a missing character", () => {
		expect(() => syncCodeField.validateSync(CODE.slice(1))).toThrow("syncCodeLength");
	});

	it("is refused with any one mistyped character", () => {
		fc.assert(
			fc.property(
				fc.uint8Array({ minLength: 16, maxLength: 16 }),
				fc.nat(31),
				fc.constantFrom(..."23456789ABCDEFGHJKMNPQRSTUVWXYZé!"),
				(secret, index, character) => {
					const code = createCode(secret);
					fc.pre(code[index] !== character);
					expect(() =>
						syncCodeField.validateSync(code.slice(0, index) + character + code.slice(index + 1)),
					).toThrow("syncCodeChecksum");
				},
			),
			PROPERTY_TEST_OPTIONS,
		);
	});

	it("derives its three values as the format documents", () => {
		const secret = Uint8Array.from({ length: 16 }, (_, index) => index);
		const deriveHex = (label: string, byteCount: number) =>
			Buffer.from(hkdfSync("sha256", secret, "", `reelhand-sync:1:${label}`, byteCount)).toString(
				"hex",
			);
		const keys = deriveSyncKeys(CODE);
		expect({ ...keys, encryptionKey: hex.encode(keys.encryptionKey) }).toEqual({
			groupId: deriveHex("group-id", 16),
			accessToken: deriveHex("access-token", 32),
			encryptionKey: deriveHex("encryption-key", 32),
		});
	});
});
