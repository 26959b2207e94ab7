import { getUpcomingRange, groupRadarEvents } from "@reelhand/models/calendar";
import { getLocalDay } from "@reelhand/models/dates";
import { useCalendarEvents } from "@reelhand/state/calendar";
import { useCurrentTime } from "@reelhand/state/clock";
import { describeCalendarEvent } from "@reelhand/ui/describe-title";
import { formatRelativeDay } from "@reelhand/ui/format-time";
import { describeFileStatus } from "@reelhand/ui/statuses";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionList } from "react-native";
import { Heading } from "../components/heading";
import { QueryNotices } from "../components/query-notices";
import { Row } from "../components/row";
import { SCROLL_CONTENT_STYLE } from "../theme";

export const CalendarPage = (): ReactElement => {
	const { t } = useTranslation();
	const today = getLocalDay(useCurrentTime());
	const { data: events, statuses } = useCalendarEvents(getUpcomingRange(today));
	const sections = Array.from(groupRadarEvents(events.items, today), ([day, data]) => ({
		key: day,
		data,
	}));
	return (
		<SectionList
			sections={sections}
			stickySectionHeadersEnabled={false}
			ListHeaderComponent={
				<QueryNotices
					statuses={statuses}
					emptyText={sections.length === 0 && t("calendar.emptyRadar")}
				/>
			}
			renderSectionHeader={({ section }) => (
				<Heading title={formatRelativeDay(section.key, today)} />
			)}
			renderItem={({ item: event }) => (
				<Row
					name={event.title.name}
					detail={describeCalendarEvent(event)}
					title={event.title}
					status={describeFileStatus(event.status)}
				/>
			)}
			contentContainerStyle={SCROLL_CONTENT_STYLE}
		/>
	);
};
