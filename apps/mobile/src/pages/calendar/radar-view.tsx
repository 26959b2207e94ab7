import type { CalendarEvent } from "@reelhand/models/calendar";
import { groupRadarEvents } from "@reelhand/models/calendar";
import type { RowList } from "@reelhand/models/collections";
import type { QueryResult } from "@reelhand/state/query/hooks";
import { formatRelativeDay } from "@reelhand/ui/format-time";
import { CalendarIcon } from "@reelhand/ui/icons";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ListBody } from "../../components/screen/list-body";
import { SectionHeading } from "../../components/section";
import { CalendarEventRow } from "./event-row";

/** A string is the heading of the day that it names. */
type RadarItem = string | CalendarEvent;

type Props = QueryResult<RowList<CalendarEvent>> & { today: string };

export const RadarView = ({ data, statuses, today }: Props): ReactElement => {
	const { t } = useTranslation();
	const items = [...groupRadarEvents(data.items, today)].flatMap(([day, events]): RadarItem[] => [
		day,
		...events,
	]);
	return (
		<ListBody
			items={items}
			statuses={statuses}
			skippedCount={data.skippedCount}
			getKey={(item) => (typeof item === "string" ? item : item.key)}
			getType={(item) => typeof item}
			renderItem={(item) =>
				typeof item === "string" ? (
					<View style={styles.heading(item === items[0])}>
						<SectionHeading title={formatRelativeDay(item, today)} />
					</View>
				) : (
					<CalendarEventRow event={item} />
				)
			}
			emptyMessage={{
				icon: CalendarIcon,
				title: t("calendar.emptyRadar"),
				text: t("calendar.emptyRadarText"),
			}}
		/>
	);
};

const styles = StyleSheet.create((theme) => ({
	heading: (isFirst: boolean) => ({ paddingTop: isFirst ? 0 : theme.getSpacing(3) }),
}));
