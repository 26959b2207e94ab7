import { getMonthRange, getUpcomingRange } from "@reelhand/models/calendar";
import { getLocalDay, getMonthOfDay } from "@reelhand/models/dates";
import { MANAGER_TYPES } from "@reelhand/models/service";
import { useCalendarEvents } from "@reelhand/state/calendar";
import { useCurrentTime } from "@reelhand/state/clock";
import { useServices } from "@reelhand/state/settings/store";
import { CalendarIcon } from "@reelhand/ui/icons";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AddServicePrompt } from "../../components/add-service-prompt";
import { Screen } from "../../components/screen";
import { useViewParam } from "../../hooks/use-view-param";
import { SegmentedControl } from "../../primitives/segmented-control";
import { MonthView } from "./month-view";
import { RadarView } from "./radar-view";

const CALENDAR_VIEWS = ["radar", "month"] as const;

export const CalendarPage = (): ReactElement => {
	const { t } = useTranslation();
	const hasManagers = useServices(MANAGER_TYPES).length > 0;
	const today = getLocalDay(useCurrentTime());
	const [view, setView] = useViewParam(CALENDAR_VIEWS);
	const [chosenDay, setChosenDay] = useState<string>();
	const selectedDay = chosenDay ?? today;
	const events = useCalendarEvents(
		view === "radar" ? getUpcomingRange(today) : getMonthRange(getMonthOfDay(selectedDay)),
	);
	const content =
		view === "radar" ? (
			<RadarView {...events} today={today} />
		) : (
			<MonthView {...events} today={today} selectedDay={selectedDay} onSelectDay={setChosenDay} />
		);
	return (
		<Screen
			isTab
			title={t("common.tab.calendar")}
			artwork={events.data.items[0]?.title}
			toolbar={
				hasManagers && (
					<SegmentedControl
						values={CALENDAR_VIEWS}
						selectedValue={view}
						getLabel={(value) => t(`calendar.view.${value}`)}
						onSelect={setView}
					/>
				)
			}
		>
			{hasManagers ? (
				content
			) : (
				<AddServicePrompt icon={CalendarIcon} text={t("calendar.needsManager")} />
			)}
		</Screen>
	);
};
