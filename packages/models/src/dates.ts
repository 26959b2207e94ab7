import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

/** Returns the calendar date (`yyyy-MM-dd`) of `time` in the device's time zone. */
export const getLocalDay = (time: number | Date): string =>
	formatISO(time, { representation: "date" });

/** Returns the start of `day` (`yyyy-MM-dd`) in the device's time zone. */
export const parseLocalDay = (day: string): Date => parseISO(day);

export const addDaysToDay = (day: string, dayCount: number): string =>
	getLocalDay(addDays(parseLocalDay(day), dayCount));

/** Returns the month (`yyyy-MM`) of `day`. */
export const getMonthOfDay = (day: string): string => day.slice(0, 7);

export const addMonthsToDay = (day: string, monthCount: number): string =>
	getLocalDay(addMonths(parseLocalDay(day), monthCount));
