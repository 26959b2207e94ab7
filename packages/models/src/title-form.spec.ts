import { describe, expect, it } from "vitest";
import { createTitleEdit, type TitleFormValues } from "./title-form";

const initial: TitleFormValues = {
	qualityProfileId: 4,
	rootFolderPath: "/data/movies/",
	minimumAvailability: "released",
	seriesType: "standard",
	tagIds: [1, 2],
	moveFiles: true,
};

describe("createTitleEdit", () => {
	it("does not move files when the current root folder is selected again", () => {
		expect(createTitleEdit(initial, { ...initial, rootFolderPath: "/data/movies" })).toEqual({});
	});

	it("lists only the tags that changed", () => {
		expect(createTitleEdit(initial, { ...initial, tagIds: [2, 3] })).toEqual({
			addedTagIds: [3],
			removedTagIds: [1],
		});
	});
});
