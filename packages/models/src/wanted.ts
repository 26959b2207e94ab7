import type { EpisodeNumber } from "./library";
import type { TitleSummary } from "./title";

export const WANTED_LISTS = ["missing", "cutoff"] as const;
export type WantedList = (typeof WANTED_LISTS)[number];

/** A row of a manager's Wanted list. `id` is a movie id or an episode id. */
export type WantedItem = {
	serviceId: string;
	id: number;
	title: TitleSummary;
	episode: (EpisodeNumber & { name: string }) | null;
};
