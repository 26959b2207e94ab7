// Letters that Unicode decomposition leaves unchanged.
const LETTER_REPLACEMENTS: Record<string, string> = {
	ß: "ss",
	æ: "ae",
	œ: "oe",
	ø: "o",
	đ: "d",
	ð: "d",
	ł: "l",
	þ: "th",
	ı: "i",
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");

// Latin combining marks, and ASCII, Latin-1, general and CJK punctuation.
const IGNORED_PATTERN =
	/[\u0300-\u036f]|[!-/:-@[-`{-~\u00a1-\u00bf\u2010-\u205e\u3001-\u3003\u3008-\u301f\u30fb]/g;

/** Removes case, accents and punctuation, and collapses whitespace. */
export const normalizeSearchText = (text: string): string =>
	text
		.normalize("NFKD")
		.toLowerCase()
		.replaceAll("&", "and")
		.replace(IGNORED_PATTERN, "")
		.replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
		.replace(/\s+/g, " ")
		.trim();

/** Returns a predicate that is true for normalized text containing every word of `query`. */
export const createSearchMatcher = (query: string): ((normalizedText: string) => boolean) => {
	// A hyphenated word matches both "spiderman" and "spider man".
	const words = query
		.split(/\s+/)
		.map((word) => ({
			joined: normalizeSearchText(word),
			spaced: normalizeSearchText(word.replace(/[-.:/_]/g, " ")),
		}))
		.filter(({ joined }) => joined !== "");
	if (words.length === 0) {
		return () => query.trim() === "";
	}
	return (normalizedText) =>
		words.every(
			({ joined, spaced }) => normalizedText.includes(joined) || normalizedText.includes(spaced),
		);
};
