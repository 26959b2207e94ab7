import { parseLocalDay } from "@reelhand/models/dates";
import { getHistoryEventKey } from "@reelhand/models/history";
import type { LibraryItem } from "@reelhand/models/library";
import type { Title } from "@reelhand/models/title";
import { combineQueries } from "@reelhand/state/query/descriptor";
import { useCompositeQuery } from "@reelhand/state/query/hooks";
import { createTitleHistoryQuery } from "@reelhand/state/titles/queries";
import { formatDate } from "@reelhand/ui/format-time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HistoryEventFacts } from "../../components/history-event-facts";
import { Row, ValueRow } from "../../components/row";
import { Section } from "../../components/section";

export const AboutSection = ({ title }: { title: Title }): ReactNode => {
	const { t } = useTranslation();
	const facts = [
		{ label: t("details.status"), value: title.status && t(`values.titleStatus.${title.status}`) },
		...title.releaseDates.map(({ type, day }) => ({
			label: t(`values.releaseType.${type}`),
			value: formatDate(parseLocalDay(day)),
		})),
		{
			label: title.kind === "movie" ? t("details.studio") : t("details.network"),
			value: title.studio,
		},
	].filter((fact) => fact.value);
	return (
		facts.length > 0 && (
			<Section title={t("details.about")}>
				{facts.map(({ label, value }) => (
					<ValueRow key={label} label={label} value={value} />
				))}
			</Section>
		)
	);
};

export const TitleHistorySection = ({ items }: { items: LibraryItem[] }): ReactNode => {
	const { t } = useTranslation();
	const { data: events } = useCompositeQuery(
		combineQueries(items.map(createTitleHistoryQuery), (lists) =>
			lists.flat().sort((first, second) => second.occurredAt - first.occurredAt),
		),
	);
	return (
		events.length > 0 && (
			<Section title={t("downloads.view.history")}>
				{events.map((event) => (
					<Row key={getHistoryEventKey(event)} title={event.name}>
						<HistoryEventFacts event={event} />
					</Row>
				))}
			</Section>
		)
	);
};
