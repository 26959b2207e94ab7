import type { TitlePath } from "@reelhand/models/title";
import type { WatchOverview } from "./watch/protocol";

// Swift reads `VoiceSnapshot` and `VoiceAnswer`, so their fields must match its structs.

export type VoiceAnswer = {
	intent: string;
	sentence: string;
	/** When the oldest data behind the sentence was fetched. Absent if there is none. */
	updatedAt?: number;
};

export type VoiceSnapshot = {
	answers: VoiceAnswer[];
	/** A sentence in which `{age}` stands for a relative time, such as "5 minutes ago". */
	ageTemplate: string;
};

export type UpcomingRelease = {
	id: string;
	title: string;
	detail: string;
	day: string;
	path: TitlePath;
};

export type AlertPath =
	"/downloads?view=history" | "/downloads?view=queue" | "/server?view=overview";

/** Something to notify the user of. `id` is the same in every snapshot that reports it. */
export type Alert = {
	id: string;
	kind: "download" | "problem";
	title: string;
	body: string;
	path: AlertPath;
};

/** What the widgets, voice and the watch show. It holds display text only: no secret and no address. */
export type Snapshot = {
	/** `updatedAt` is null until a calendar has loaded. */
	upcoming: { releases: UpcomingRelease[]; updatedAt: number | null };
	voice: VoiceSnapshot;
	watch: WatchOverview;
	alerts: Alert[];
};
