/** What a search covers: a whole title, one season or one episode. */
export type SearchScope =
	| { type: "title"; remoteId: number }
	| { type: "season"; remoteId: number; seasonNumber: number }
	| { type: "episode"; episodeId: number };

export type Release = {
	guid: string;
	indexerId: number;
	name: string;
	indexer: string | null;
	quality: string | null;
	sizeBytes: number;
	publishedAt: number | null;
	score: number;
	/** Null for Usenet releases. */
	seederCount: number | null;
	rejections: string[];
};

export const RELEASE_SORT_KEYS = ["best", "score", "size", "age"] as const;

export type ReleaseView = {
	sortKey: (typeof RELEASE_SORT_KEYS)[number];
	hideRejected: boolean;
	quality: string | null;
};

const SORT_VALUE_GETTERS: Record<ReleaseView["sortKey"], (release: Release) => number> = {
	// The stable sort keeps the manager's own ranking within each group.
	best: (release) => Number(release.rejections.length === 0),
	score: (release) => release.score,
	size: (release) => release.sizeBytes,
	age: (release) => release.publishedAt ?? 0,
};

export const applyReleaseView = (releases: Release[], view: ReleaseView): Release[] => {
	const getSortValue = SORT_VALUE_GETTERS[view.sortKey];
	return releases
		.filter((release) => !view.hideRejected || release.rejections.length === 0)
		.filter((release) => view.quality === null || release.quality === view.quality)
		.sort((first, second) => getSortValue(second) - getSortValue(first));
};
