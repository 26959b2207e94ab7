import { deduplicateBy } from "@reelhand/models/collections";
import { hasErrorKind, ServiceError } from "@reelhand/models/service-error";
import pLimit from "p-limit";
import { readRecord } from "./wire";

export const PAGE_SIZE = 100;
export const HISTORY_PAGE_SIZE = 50;
export const MAX_PAGE_COUNT = 1000;

const MAX_ATTEMPT_COUNT = 3;
const PAGE_CONCURRENCY = 6;

export type ListPage = {
	/** The page number that the server echoed, counted from 1. */
	pageNumber: number;
	totalCount: number;
	rows: unknown[];
};

type PagedSource = { fetchPage: (pageNumber: number) => Promise<ListPage>; idField: string };

const fetchMorePages = async (source: PagedSource, pageNumbers: number[]): Promise<ListPage[]> => {
	const limitConcurrency = pLimit(PAGE_CONCURRENCY);
	try {
		return await Promise.all(
			pageNumbers.map((pageNumber) => limitConcurrency(() => source.fetchPage(pageNumber))),
		);
	} catch (error) {
		limitConcurrency.clearQueue();
		throw hasErrorKind(error, "cancelled") ? error : new ServiceError("partialLoad");
	}
};

/** Returns the rows, or undefined if the list changed between pages. */
const fetchConsistentRows = async (source: PagedSource): Promise<unknown[] | undefined> => {
	const firstPage = await source.fetchPage(1);
	const { totalCount } = firstPage;
	const pageCount = Math.ceil(totalCount / PAGE_SIZE);
	if (pageCount > MAX_PAGE_COUNT) {
		throw new ServiceError("responseTooLarge");
	}
	const laterPageNumbers = Array.from({ length: pageCount - 1 }, (_, index) => index + 2);
	const pages = [firstPage, ...(await fetchMorePages(source, laterPageNumbers))];
	// If one row left and another arrived meanwhile, the totals agree, but a row has moved onto the first page.
	const repeatedPages = await fetchMorePages(source, pageCount > 1 ? [1] : []);
	// A row without an id still counts towards the total, so it gets a unique key.
	const rows = deduplicateBy(
		pages.flatMap((page) => page.rows),
		(row) => readRecord(row)[source.idField] ?? Symbol(),
	);
	// A manager answers a page number past the end with an earlier page.
	const arePagesAsRequested = pages.every(
		(page, index) => page.pageNumber === index + 1 && page.totalCount === totalCount,
	);
	const ids = new Set(rows.map((row) => readRecord(row)[source.idField]));
	const hasMissedRow = repeatedPages.some((page) =>
		page.rows.some((row) => !ids.has(readRecord(row)[source.idField])),
	);
	return arePagesAsRequested && !hasMissedRow && rows.length >= totalCount ? rows : undefined;
};

/** Returns every row exactly once, or rejects. It never returns part of the list. */
export const fetchAllRows = async (source: PagedSource): Promise<unknown[]> => {
	for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
		const rows = await fetchConsistentRows(source);
		if (rows) {
			return rows;
		}
	}
	throw new ServiceError("partialLoad");
};
