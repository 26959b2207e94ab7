import { type CalendarEvent, getEventSearchScope } from "@reelhand/models/calendar";
import { useRuntime } from "@reelhand/state/runtime-context";
import { describeCalendarEvent } from "@reelhand/ui/describe-title";
import { describeFileStatus } from "@reelhand/ui/statuses";
import type { ReactElement } from "react";
import { createSearchAction } from "../../actions/library/media-actions";
import { openTitle } from "../../actions/navigation";
import { IconButton } from "../../components/icon-button";
import { Poster } from "../../components/poster";
import { Row } from "../../components/row";
import { StatusLabel } from "../../primitives/status-label";

export const CalendarEventRow = ({ event }: { event: CalendarEvent }): ReactElement => {
	const runtime = useRuntime();
	const { serviceId } = event.title;
	const scope = getEventSearchScope(event);
	return (
		<Row
			role="link"
			title={event.title.name}
			subtitle={describeCalendarEvent(event)}
			leading={<Poster title={event.title} isThumbnail />}
			controls={
				serviceId !== undefined &&
				scope && <IconButton {...createSearchAction(runtime, serviceId, scope)} />
			}
			onPress={() => openTitle(event.title)}
		>
			{event.status !== "unreleased" && <StatusLabel {...describeFileStatus(event.status)} />}
		</Row>
	);
};
