import { type CalendarEvent, getUpcomingRange } from "@reelhand/models/calendar";
import type { RowList } from "@reelhand/models/collections";
import { getLocalDay } from "@reelhand/models/dates";
import type { Service } from "@reelhand/models/service";
import { createCalendarQuery } from "@reelhand/state/calendar";
import type { CompositeQuery } from "@reelhand/state/query/descriptor";

export const createUpcomingQuery = (
	services: Service[],
	now: number,
): CompositeQuery<RowList<CalendarEvent>> =>
	createCalendarQuery(services, getUpcomingRange(getLocalDay(now)), now);
