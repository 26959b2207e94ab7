import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const REPOSITORY_ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** Lists the repository's own files that match any of the Git `pathspecs`. */
export const listSourceFiles = (...pathspecs: string[]) =>
	execFileSync("git", ["ls-files", "--cached", "--others", "--exclude-standard", ...pathspecs], {
		cwd: REPOSITORY_ROOT,
		encoding: "utf8",
	})
		.trim()
		.split("\n");

export const readSourceFile = (path: string) => readFileSync(join(REPOSITORY_ROOT, path), "utf8");
