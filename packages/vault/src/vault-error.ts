type VaultErrorKind =
	"cannotDecrypt" | "unknownFormat" | "newerVersion" | "tooLarge" | "iterationCount";

export class VaultError extends Error {
	readonly kind: VaultErrorKind;

	constructor(kind: VaultErrorKind) {
		super(`Cannot open the settings envelope: ${kind}`);
		this.name = "VaultError";
		this.kind = kind;
	}
}
