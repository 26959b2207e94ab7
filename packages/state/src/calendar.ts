import { fetchCalendarMonth } from "@reelhand/api/manager/calendar";
import {
	type CalendarEntry,
	type CalendarEvent,
	createCalendarEvents,
	type DayRange,
	listRangeMonths,
} from "@reelhand/models/calendar";
import { concatenateRowLists, type RowList } from "@reelhand/models/collections";
import { filterServices, MANAGER_TYPES, type Service } from "@reelhand/models/service";
import { MINUTE_MS } from "@reelhand/models/units";
import { useMemo } from "react";
import { useCurrentTime } from "./clock";
import { type CompositeQuery, combineQueries, type ServiceQuery } from "./query/descriptor";
import { type QueryResult, useCompositeQuery } from "./query/hooks";
import { useSettings } from "./settings/store";

const createCalendarMonthQuery = (
	serviceId: string,
	month: string,
): ServiceQuery<RowList<CalendarEntry>> => ({
	serviceId,
	key: ["calendar", month],
	fetch: (connection) => fetchCalendarMonth(connection, month),
	persistence: "evictable",
	minRefreshIntervalMs: 5 * MINUTE_MS,
});

export const createCalendarQuery = (
	services: Service[],
	range: DayRange,
	now: number,
): CompositeQuery<RowList<CalendarEvent>> =>
	combineQueries(
		filterServices(services, MANAGER_TYPES).flatMap(({ id }) =>
			listRangeMonths(range).map((month) => createCalendarMonthQuery(id, month)),
		),
		(months) => {
			const { items, skippedCount } = concatenateRowLists(months);
			return { items: createCalendarEvents(items, range, now), skippedCount };
		},
	);

export const useCalendarEvents = ({
	firstDay,
	lastDay,
}: DayRange): QueryResult<RowList<CalendarEvent>> => {
	const { services } = useSettings();
	const now = useCurrentTime();
	return useCompositeQuery(
		useMemo(
			() => createCalendarQuery(services, { firstDay, lastDay }, now),
			[services, firstDay, lastDay, now],
		),
	);
};
