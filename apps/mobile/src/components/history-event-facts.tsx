import type { HistoryEvent } from "@reelhand/models/history";
import { useCurrentTime } from "@reelhand/state/clock";
import { getServiceName, useSettings } from "@reelhand/state/settings/store";
import { joinFacts } from "@reelhand/ui/format-number";
import { formatMoment } from "@reelhand/ui/format-time";
import { describeHistoryEventType } from "@reelhand/ui/statuses";
import type { ReactElement } from "react";
import { WrapStack } from "../primitives/stack";
import { StatusLabel } from "../primitives/status-label";
import { Caption } from "../primitives/text";

export const HistoryEventFacts = ({ event }: { event: HistoryEvent }): ReactElement => {
	const settings = useSettings();
	const now = useCurrentTime();
	return (
		<>
			<WrapStack>
				<StatusLabel {...describeHistoryEventType(event.type)} />
				<Caption>
					{joinFacts(
						formatMoment(event.occurredAt, now),
						getServiceName(settings, event.serviceId),
					)}
				</Caption>
			</WrapStack>
			{event.failureMessage !== null && <Caption numberOfLines={3}>{event.failureMessage}</Caption>}
		</>
	);
};
