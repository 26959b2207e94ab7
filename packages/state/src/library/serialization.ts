import type { RowList } from "@reelhand/models/collections";
import type { LibraryItem } from "@reelhand/models/library";
import type { TitleKind } from "@reelhand/models/title";

// A library is persisted as tuples, which is a third of the size of objects and parses faster.

type LibraryRow = [
	remoteId: number,
	externalId: number,
	name: string,
	searchText: string,
	year: number | null,
	monitored: number,
	qualityProfileId: number,
	tagIds: number[],
	addedAt: number,
	sizeBytes: number,
	ratingValue: number,
	voteCount: number,
	fileCount: number,
	expectedFileCount: number,
];

export const serializeLibrary = ({
	items,
	skippedCount,
}: RowList<LibraryItem>): RowList<LibraryRow> => ({
	skippedCount,
	items: items.map((item) => [
		item.remoteId,
		item.externalId,
		item.name,
		item.searchText,
		item.year,
		Number(item.monitored),
		item.qualityProfileId,
		item.tagIds,
		item.addedAt,
		item.sizeBytes,
		item.ratingValue,
		item.voteCount,
		item.fileCount,
		item.expectedFileCount,
	]),
});

export const deserializeLibrary = (
	value: unknown,
	serviceId: string,
	kind: TitleKind,
): RowList<LibraryItem> => {
	const { items, skippedCount } = value as RowList<LibraryRow>;
	return {
		skippedCount,
		// Index access avoids the iterator protocol that destructuring uses, which is slow on Hermes.
		items: items.map((row) => ({
			kind,
			serviceId,
			remoteId: row[0],
			externalId: row[1],
			name: row[2],
			searchText: row[3],
			year: row[4],
			monitored: row[5] === 1,
			qualityProfileId: row[6],
			tagIds: row[7],
			addedAt: row[8],
			sizeBytes: row[9],
			ratingValue: row[10],
			voteCount: row[11],
			fileCount: row[12],
			expectedFileCount: row[13],
		})),
	};
};
