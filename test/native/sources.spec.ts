import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { Lang, parse, registerDynamicLanguage } from "@ast-grep/napi";
import { INTENT_NAMES } from "@reelhand/companion/intents/names";
import { WATCH_PROTOCOL_VERSION } from "@reelhand/companion/watch/protocol";
import { describe, expect, it } from "vitest";
import { listSourceFiles, readSourceFile } from "../support/source-files";

registerDynamicLanguage({ swift, kt: kotlin });

const findSyntaxErrors = (language: string, source: string) =>
	parse(language, source)
		.root()
		.findAll({ rule: { kind: "ERROR" } })
		.map((node) => node.text());

const SWIFT_TYPE_NAMES: Record<string, string> = {
	String: "string",
	Int: "number",
	Double: "number",
};

/** Returns each struct's fields, spelled as TypeScript properties. */
const readSwiftStructs = (path: string) =>
	Array.from(
		readSourceFile(path).matchAll(/struct (\w+): Codable.*?\{(.*?)\n\}/gs),
		([, name, body]) => ({
			name,
			fields: Array.from(
				body.matchAll(/(?:let|var) (\w+): (\[?)(\w+)\]?(\??)/g),
				([, field, bracket, type, optionalMark]) =>
					`${field}${optionalMark}: ${SWIFT_TYPE_NAMES[type] ?? type}${bracket ? "[]" : ""}`,
			),
		}),
	);

const readTypeAliases = (path: string, prefix: string) =>
	parse(Lang.TypeScript, readSourceFile(path))
		.root()
		.findAll({ rule: { kind: "type_alias_declaration" } })
		.map((alias) => ({
			name: alias.field("name")?.text(),
			fields: alias.findAll({ rule: { kind: "property_signature" } }).map((field) => field.text()),
		}))
		.filter(({ name }) => name?.startsWith(prefix));

describe.each(["swift", "kt"])("the .%s syntax check", (language) => {
	it.each(listSourceFiles(`*.${language}`))("passes %s", (path) => {
		expect(findSyntaxErrors(language, readSourceFile(path))).toEqual([]);
	});

	it("fails broken source", () => {
		expect(findSyntaxErrors(language, "class Broken { var = ) }")).not.toEqual([]);
	});
});

describe("the Swift message types", () => {
	it("match the watch protocol", () => {
		expect(readSwiftStructs("apps/mobile/targets/watch/Messages.swift")).toEqual(
			readTypeAliases("packages/companion/src/watch/protocol.ts", "Watch"),
		);
	});

	it("use the same protocol version", () => {
		expect(readSourceFile("apps/mobile/targets/watch/Messages.swift")).toContain(
			`let watchProtocolVersion = ${WATCH_PROTOCOL_VERSION}\n`,
		);
	});

	it("match the voice snapshot", () => {
		expect(readSwiftStructs("apps/mobile/targets/intents/VoiceSnapshot.swift")).toEqual(
			readTypeAliases("packages/companion/src/snapshot.ts", "Voice"),
		);
	});

	it("name every intent", () => {
		const source = listSourceFiles("apps/mobile/targets/intents/*Intents.swift")
			.map(readSourceFile)
			.join();
		expect(
			Array.from(source.matchAll(/\((?:for|intent): "([\w-]+)"/g), ([, name]) => name),
		).toEqual(INTENT_NAMES);
	});
});
