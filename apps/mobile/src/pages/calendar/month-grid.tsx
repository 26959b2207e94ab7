import type { CalendarEvent } from "@reelhand/models/calendar";
import { addDaysToDay } from "@reelhand/models/dates";
import { joinFacts } from "@reelhand/ui/format-number";
import { formatLongDay, formatWeekday } from "@reelhand/ui/format-time";
import { describeFileStatus } from "@reelhand/ui/statuses";
import { MIN_TOUCH_SIZE } from "@reelhand/ui/tokens";
import { getCalendars } from "expo-localization";
import { createContext, type ReactElement, type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";
import { StyleSheet } from "react-native-unistyles";
import { HStack, VStack } from "../../primitives/stack";
import { type ColorName, Text } from "../../primitives/text";
import { Touchable } from "../../primitives/touchable";

const MAX_DOT_COUNT = 4;
const REFERENCE_SUNDAY = "2023-01-01";

// expo-localization counts weekdays from 1 and the calendar from 0, both starting on Sunday.
const FIRST_WEEKDAY = (getCalendars()[0].firstWeekday ?? 2) - 1;
const WEEKDAY_NAMES = [...Array(7).keys()].map((index) =>
	formatWeekday(addDaysToDay(REFERENCE_SUNDAY, FIRST_WEEKDAY + index)),
);

type Props = {
	today: string;
	selectedDay: string;
	eventsByDay: Map<string, CalendarEvent[]>;
	onSelectDay: (day: string) => void;
};

// The calendar memoizes its day cells by their own props, so they read the rest from context.
const MonthGridContext = createContext<Props | null>(null);

const DayCell = ({ date }: { date?: DateData }): ReactNode => {
	const { t } = useTranslation();
	const grid = use(MonthGridContext);
	if (!grid || !date) {
		return null;
	}
	const day = date.dateString;
	const events = grid.eventsByDay.get(day) ?? [];
	const isSelected = day === grid.selectedDay;
	return (
		<Touchable
			aria-label={joinFacts(
				formatLongDay(day),
				t("calendar.releaseCount", { count: events.length }),
			)}
			accessibilityState={{ selected: isSelected }}
			onPress={() => grid.onSelectDay(day)}
			style={styles.day(isSelected, day === grid.today)}
		>
			<Text variant="label" color={isSelected ? "background" : "text"} maxFontSizeMultiplier={1.2}>
				{date.day}
			</Text>
			<View style={styles.dots}>
				{events.slice(0, MAX_DOT_COUNT).map((event) => (
					<View
						key={event.key}
						style={styles.dot(isSelected ? "background" : describeFileStatus(event.status).tone)}
					/>
				))}
			</View>
		</Touchable>
	);
};

const WeekdayHeader = (): ReactElement => (
	<HStack gap={0}>
		{WEEKDAY_NAMES.map((name) => (
			<VStack key={name} isFlexible>
				<Text variant="micro" color="neutral" isCentered>
					{name}
				</Text>
			</VStack>
		))}
	</HStack>
);

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 1 };

export const MonthGrid = (props: Props): ReactElement => (
	<MonthGridContext value={props}>
		<Calendar
			initialDate={props.selectedDay}
			firstDay={FIRST_WEEKDAY}
			hideExtraDays
			customHeader={WeekdayHeader}
			dayComponent={DayCell}
			theme={CALENDAR_THEME}
			style={{ paddingLeft: 0, paddingRight: 0 }}
		/>
	</MonthGridContext>
);

const styles = StyleSheet.create((theme) => ({
	day: (isSelected: boolean, isToday: boolean) => ({
		width: MIN_TOUCH_SIZE,
		height: MIN_TOUCH_SIZE,
		alignItems: "center",
		justifyContent: "center",
		gap: 2,
		borderRadius: theme.radius,
		borderWidth: 1,
		borderColor: isToday ? theme.colors.text : "transparent",
		backgroundColor: isSelected ? theme.colors.text : "transparent",
	}),
	dots: { flexDirection: "row", gap: 3, height: 5 },
	dot: (color: ColorName) => ({
		width: 5,
		height: 5,
		borderRadius: 3,
		backgroundColor: theme.colors[color],
	}),
}));
