import { posix } from "node:path";
import typescript from "typescript";
import { describe, expect, it } from "vitest";
import { listSourceFiles, readSourceFile } from "../support/source-files";

const SCREEN_LAYERS = ["models", "state", "ui", "vault", "translations"];

/** The `@reelhand` packages that each directory may import. */
const ALLOWED_PACKAGES = {
	"packages/models": [],
	"packages/api": ["models"],
	"packages/vault": ["models"],
	"packages/ui": ["models", "translations"],
	"packages/state": ["models", "api", "vault"],
	"packages/companion": ["models", "state", "ui", "translations"],
	"packages/device": ["api", "state", "vault"],
	"apps/mobile/src": [...SCREEN_LAYERS, "companion"],
	"apps/tv/src": SCREEN_LAYERS,
	server: [],
};

describe("imports", () => {
	it.each(Object.entries(ALLOWED_PACKAGES))(
		"of %s run one way",
		(directory, allowedPackages: string[]) => {
			const workspace = directory.replace("/src", "");
			const violations = listSourceFiles(`${directory}/*.ts`, `${directory}/*.tsx`)
				.filter((path) => !path.endsWith(".spec.ts"))
				.flatMap((path) =>
					typescript
						.preProcessFile(readSourceFile(path))
						.importedFiles.filter(({ fileName }) =>
							fileName.startsWith(".")
								? !posix.join(posix.dirname(path), fileName).startsWith(workspace)
								: fileName.startsWith("@reelhand/") &&
									!allowedPackages.includes(fileName.split("/")[1]),
						)
						.map(({ fileName }) => `${path} imports ${fileName}`),
				);
			expect(violations).toEqual([]);
		},
	);
});
