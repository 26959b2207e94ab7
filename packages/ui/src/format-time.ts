import { addDaysToDay, getLocalDay, parseLocalDay } from "@reelhand/models/dates";
import { DAY_MS } from "@reelhand/models/units";
import { t } from "@reelhand/translations";

/** Caches the formatter, which is slow to construct, but replaces it when the device changes time zone. */
const createDateFormat = (
	options: Intl.DateTimeFormatOptions,
): { format: (time: number | Date) => string } => {
	let cached: { offset: number; formatter: Intl.DateTimeFormat } | undefined;
	return {
		format: (time) => {
			const offset = new Date().getTimezoneOffset();
			if (cached?.offset !== offset) {
				cached = { offset, formatter: new Intl.DateTimeFormat(undefined, options) };
			}
			return cached.formatter.format(time);
		},
	};
};

const timeFormat = createDateFormat({ timeStyle: "short" });
const dateFormat = createDateFormat({ day: "numeric", month: "short", year: "numeric" });
const shortDateFormat = createDateFormat({ weekday: "short", day: "numeric", month: "short" });
const longDateFormat = createDateFormat({ weekday: "long", day: "numeric", month: "long" });
const weekdayFormat = createDateFormat({ weekday: "short" });
const monthFormat = createDateFormat({ month: "long", year: "numeric" });

export const formatTime = (time: number): string => timeFormat.format(time);

export const formatDate = (time: number | Date): string => dateFormat.format(time);

export const formatShortDay = (day: string): string => shortDateFormat.format(parseLocalDay(day));

export const formatLongDay = (day: string): string => longDateFormat.format(parseLocalDay(day));

export const formatWeekday = (day: string): string => weekdayFormat.format(parseLocalDay(day));

export const formatMonth = (month: string): string =>
	monthFormat.format(parseLocalDay(`${month}-01`));

export const formatRelativeDay = (
	day: string,
	today: string,
	formatOtherDay = formatLongDay,
): string => {
	if (day === today) {
		return t("values.today");
	}
	return day === addDaysToDay(today, 1) ? t("values.tomorrow") : formatOtherDay(day);
};

/** Returns the time of day, preceded by the date unless it is today. */
export const formatMoment = (time: number, now: number): string =>
	getLocalDay(time) === getLocalDay(now)
		? formatTime(time)
		: t("values.dateAndTime", { date: formatDate(time), time: formatTime(time) });

export const formatLastUpdated = (time: number, now: number): string =>
	t("values.lastUpdated", { time: formatMoment(time, now) });

/** Uses the two largest units. Hours run to 47, since "26 h 3 min" is more exact than "1 d 2 h". */
export const formatDuration = (totalSeconds: number): string => {
	const totalMinutes = Math.floor(totalSeconds / 60);
	const hours = Math.floor(totalMinutes / 60);
	const minutes = totalMinutes % 60;
	if (totalMinutes < 1) {
		return t("values.duration.seconds", { seconds: Math.max(0, Math.floor(totalSeconds)) });
	}
	if (hours < 1) {
		return t("values.duration.minutes", { minutes });
	}
	if (hours >= 48) {
		return t("values.duration.daysAndHours", { days: Math.floor(hours / 24), hours: hours % 24 });
	}
	return minutes === 0
		? t("values.duration.hours", { hours })
		: t("values.duration.hoursAndMinutes", { hours, minutes });
};

export const formatAge = (time: number, now: number): string => {
	const dayCount = Math.floor((now - time) / DAY_MS);
	return dayCount < 1 ? t("values.today") : t("values.daysOld", { count: dayCount });
};
