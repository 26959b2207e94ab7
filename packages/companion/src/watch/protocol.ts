// The watch app declares the same types as Swift structs.

export const WATCH_PROTOCOL_VERSION = 1;

export type WatchRequest = {
	version: number;
	/** "overview", "search" (with `term`) or "add" (with `presetId` and `externalId`). */
	type: string;
	term?: string;
	presetId?: string;
	externalId?: number;
};

export type WatchLine = { id: string; title: string; detail: string };

export type WatchSection = { id: string; title: string; lines: WatchLine[] };

export type WatchOverview = {
	sections: WatchSection[];
	updatedAt?: number;
	searchLabel: string;
	phoneAwayLabel: string;
};

export type WatchMatch = {
	id: string;
	externalId: number;
	title: string;
	detail: string;
	/** A question if the title can be added, and otherwise the reason that it cannot. */
	prompt: string;
	presets: WatchLine[];
};

export type WatchResponse = {
	version: number;
	message?: string;
	overview?: WatchOverview;
	matches?: WatchMatch[];
};
