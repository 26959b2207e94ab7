import { getTitleKey } from "@reelhand/models/title";
import { useDiscover } from "@reelhand/state/discover/rows";
import { DiscoverIcon } from "@reelhand/ui/icons";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/screen";
import { ListBody } from "../../components/screen/list-body";
import { Caption } from "../../primitives/text";
import { NotFoundPage } from "../not-found";
import { DiscoverTile } from "./discover-tile";

export const BrowsePage = (): ReactElement => {
	const { t } = useTranslation();
	const { rowId } = useLocalSearchParams<{ rowId: string }>();
	const { rows, indexes, statuses } = useDiscover();
	const row = rows.find(({ id }) => id === rowId);
	if (!row) {
		return <NotFoundPage />;
	}
	return (
		<Screen title={t(`discover.row.${row.id}`)} artwork={row.titles?.[0]}>
			<ListBody
				isGrid
				items={row.titles ?? []}
				statuses={statuses}
				getKey={getTitleKey}
				renderItem={(title) => <DiscoverTile title={title} indexes={indexes} />}
				header={<Caption>{t(`discover.caption.${row.id}`)}</Caption>}
				emptyMessage={{ icon: DiscoverIcon, title: t("discover.noResults") }}
			/>
		</Screen>
	);
};
