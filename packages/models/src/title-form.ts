import { isSamePath } from "./add-options";
import type { LibraryItem, TitleCopy, TitleEdit } from "./library";

export type TitleFormValues = Pick<
	TitleCopy,
	"rootFolderPath" | "minimumAvailability" | "seriesType"
> &
	Pick<LibraryItem, "qualityProfileId" | "tagIds"> & { moveFiles: boolean };

export const createTitleFormValues = ({
	item,
	rootFolderPath,
	minimumAvailability,
	seriesType,
}: TitleCopy): TitleFormValues => ({
	qualityProfileId: item.qualityProfileId,
	tagIds: item.tagIds,
	rootFolderPath,
	minimumAvailability,
	seriesType,
	moveFiles: true,
});

/** Returns only what differs from `initial`, so that changes made elsewhere meanwhile survive. */
export const createTitleEdit = (initial: TitleFormValues, values: TitleFormValues): TitleEdit => {
	const { qualityProfileId, rootFolderPath, moveFiles, minimumAvailability, seriesType } = values;
	const addedTagIds = values.tagIds.filter((id) => !initial.tagIds.includes(id));
	const removedTagIds = initial.tagIds.filter((id) => !values.tagIds.includes(id));
	return {
		...(qualityProfileId !== initial.qualityProfileId && { qualityProfileId }),
		...(!isSamePath(rootFolderPath, initial.rootFolderPath) && { rootFolderPath, moveFiles }),
		...(minimumAvailability !== initial.minimumAvailability && { minimumAvailability }),
		...(seriesType !== initial.seriesType && { seriesType }),
		...(addedTagIds.length > 0 && { addedTagIds }),
		...(removedTagIds.length > 0 && { removedTagIds }),
	};
};
