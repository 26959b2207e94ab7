export const MINIMUM_AVAILABILITIES = ["announced", "inCinemas", "released"] as const;
export type MinimumAvailability = (typeof MINIMUM_AVAILABILITIES)[number];

export const MONITOR_OPTIONS = [
	"all",
	"future",
	"missing",
	"existing",
	"recent",
	"pilot",
	"firstSeason",
	"lastSeason",
	"none",
] as const;
export type MonitorOption = (typeof MONITOR_OPTIONS)[number];

export const SERIES_TYPES = ["standard", "daily", "anime"] as const;
export type SeriesType = (typeof SERIES_TYPES)[number];

/** The add options that do not depend on a server. */
export type AddDefaults = {
	monitored: boolean;
	searchOnAdd: boolean;
	minimumAvailability: MinimumAvailability;
	monitorOption: MonitorOption;
	seriesType: SeriesType;
};

export type AddOptions = AddDefaults & { qualityProfileId: number; rootFolderPath: string };

export type AddPreset = { id: string; name: string; serviceId: string; options: AddOptions };

export type QualityProfile = { id: number; name: string };
export type RootFolder = { path: string; freeBytes: number | null };
export type Tag = { id: number; label: string };

export type ManagerOptions = { qualityProfiles: QualityProfile[]; rootFolders: RootFolder[] };

// A title's rootFolderPath may end in a separator that the root folder list omits.
const trimTrailingSeparator = (path: string): string => path.replace(/[\\/]$/, "");

export const isSamePath = (first: string, second: string): boolean =>
	trimTrailingSeparator(first) === trimTrailingSeparator(second);

export const findRootFolder = (rootFolders: RootFolder[], path: string): RootFolder | undefined =>
	rootFolders.find((rootFolder) => isSamePath(rootFolder.path, path));

/** True if the server still has the quality profile and the root folder that `options` names. */
export const areOptionsAvailable = (options: AddOptions, available: ManagerOptions): boolean =>
	available.qualityProfiles.some((profile) => profile.id === options.qualityProfileId) &&
	findRootFolder(available.rootFolders, options.rootFolderPath) !== undefined;

/** Returns the options that the Add form starts with on a server that has no default preset. */
export const createInitialOptions = (
	defaults: AddDefaults,
	available: ManagerOptions | undefined,
): AddOptions => ({
	...defaults,
	qualityProfileId: available?.qualityProfiles[0]?.id ?? 0,
	rootFolderPath: available?.rootFolders[0]?.path ?? "",
});
