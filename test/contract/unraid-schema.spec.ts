import { UNRAID_DOCUMENTS } from "@reelhand/api/unraid/documents";
import { hasUnraidFeature, type UNRAID_FEATURE_VERSIONS } from "@reelhand/models/unraid";
import { buildSchema, parse, validate } from "graphql";
import { describe, expect, it } from "vitest";
import { buildUnraidSchema } from "../../dev/servers/unraid/schema";
import { REPLIES_DIRECTORY, readRecording } from "../support/environment";

const REQUIRED_FEATURES: Record<string, keyof typeof UNRAID_FEATURE_VERSIONS> = {
	containerExtras: "containerExtras",
	containerLogs: "containerExtras",
	unpauseContainer: "containerExtras",
	restartContainer: "containerRestart",
};

describe.each(["4.25.3", "4.35.1", "4.37.2"])("Unraid API %s", (version) => {
	const documents = Object.entries(UNRAID_DOCUMENTS).map(([name, text]) => ({
		name,
		document: parse(text),
		isSent: hasUnraidFeature(version, REQUIRED_FEATURES[name] ?? "minimum"),
	}));

	it.runIf(REPLIES_DIRECTORY).each(documents.filter(({ isSent }) => isSent))(
		"has a real schema that accepts $name",
		({ document }) => {
			expect(
				validate(
					buildSchema(readRecording(`unraid/schema-${version}.graphql`), { assumeValid: true }),
					document,
				),
			).toEqual([]);
		},
	);

	it("has a fake schema that accepts exactly the operations sent to it", () => {
		const schema = buildUnraidSchema(version);
		expect(documents.filter(({ document }) => validate(schema, document).length === 0)).toEqual(
			documents.filter(({ isSent }) => isSent),
		);
	});
});
