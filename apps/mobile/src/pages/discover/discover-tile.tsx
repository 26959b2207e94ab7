import type { TitleSummary } from "@reelhand/models/title";
import type { Discover } from "@reelhand/state/discover/rows";
import { useRuntime } from "@reelhand/state/runtime-context";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { openTitle } from "../../actions/navigation";
import { openTitleMenu } from "../../actions/title-menu";
import { TitleTile } from "../../components/title-tile";

type Props = { title: TitleSummary; indexes: Discover["indexes"]; detail?: string };

export const DiscoverTile = ({ title, indexes, detail }: Props): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const entry = indexes[title.kind].get(title.externalId);
	return (
		<TitleTile
			title={title}
			detail={detail}
			badge={entry && t("discover.inLibrary")}
			onPress={() => openTitle(title)}
			onLongPress={() => openTitleMenu(runtime, title, entry)}
		/>
	);
};
