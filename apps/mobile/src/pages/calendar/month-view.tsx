import type { CalendarEvent } from "@reelhand/models/calendar";
import { groupBy, type RowList } from "@reelhand/models/collections";
import { addMonthsToDay, getMonthOfDay } from "@reelhand/models/dates";
import type { QueryResult } from "@reelhand/state/query/hooks";
import { formatMonth, formatRelativeDay } from "@reelhand/ui/format-time";
import { BackIcon, CalendarIcon, ForwardIcon } from "@reelhand/ui/icons";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/button";
import { IconButton } from "../../components/icon-button";
import { ListBody } from "../../components/screen/list-body";
import { SectionHeading } from "../../components/section";
import { HStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { CalendarEventRow } from "./event-row";
import { MonthGrid } from "./month-grid";

type Props = QueryResult<RowList<CalendarEvent>> & {
	today: string;
	selectedDay: string;
	onSelectDay: (day: string) => void;
};

export const MonthView = ({
	data,
	statuses,
	today,
	selectedDay,
	onSelectDay,
}: Props): ReactElement => {
	const { t } = useTranslation();
	const eventsByDay = groupBy(data.items, (event) => event.day);
	const navigation = (
		<HStack gap={0}>
			{selectedDay !== today && (
				<Button
					label={t("values.today")}
					size="small"
					variant="secondary"
					onPress={() => onSelectDay(today)}
				/>
			)}
			<IconButton
				label={t("calendar.previousMonth")}
				icon={BackIcon}
				onPress={() => onSelectDay(addMonthsToDay(selectedDay, -1))}
			/>
			<IconButton
				label={t("calendar.nextMonth")}
				icon={ForwardIcon}
				onPress={() => onSelectDay(addMonthsToDay(selectedDay, 1))}
			/>
		</HStack>
	);
	return (
		<ListBody
			items={eventsByDay.get(selectedDay) ?? []}
			statuses={statuses}
			skippedCount={data.skippedCount}
			getKey={(event) => event.key}
			renderItem={(event) => <CalendarEventRow event={event} />}
			header={
				<>
					<SectionHeading title={formatMonth(getMonthOfDay(selectedDay))} control={navigation} />
					<MonthGrid
						today={today}
						selectedDay={selectedDay}
						eventsByDay={eventsByDay}
						onSelectDay={onSelectDay}
					/>
					<Text role="heading" variant="title">
						{formatRelativeDay(selectedDay, today)}
					</Text>
				</>
			}
			emptyMessage={{ icon: CalendarIcon, title: t("calendar.emptyDay") }}
		/>
	);
};
