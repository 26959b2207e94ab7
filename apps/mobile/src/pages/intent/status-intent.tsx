import type { StatusIntent } from "@reelhand/companion/intents/names";
import { createSentenceQuery } from "@reelhand/companion/intents/status-sentences";
import { useCurrentTime } from "@reelhand/state/clock";
import { useCompositeQuery } from "@reelhand/state/query/hooks";
import { isAnyLoading } from "@reelhand/state/query/status";
import { storedHealth } from "@reelhand/state/services/health";
import { useServices } from "@reelhand/state/settings/store";
import { useStoredValue } from "@reelhand/state/storage/stored-value";
import { TAB_ICONS, type TabName } from "@reelhand/ui/tabs";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/button";
import { FailureBanners } from "../../components/query-failures";
import { ScrollBody } from "../../components/screen/scroll-body";
import { IntentAnswer } from "./answer";

const RELATED_TABS: Record<StatusIntent, TabName> = {
	downloads: "downloads",
	upcoming: "calendar",
	library: "library",
	server: "server",
};

export const StatusIntentView = ({ intent }: { intent: StatusIntent }): ReactElement => {
	const { t } = useTranslation();
	const context = {
		services: useServices(),
		healthList: useStoredValue(storedHealth),
		now: useCurrentTime(),
	};
	const { data: sentence, statuses } = useCompositeQuery(createSentenceQuery(intent, context));
	const tabName = RELATED_TABS[intent];
	return (
		<ScrollBody statuses={statuses}>
			<IntentAnswer sentence={isAnyLoading(statuses) ? undefined : sentence} />
			<FailureBanners statuses={statuses} />
			<Button
				label={t("companion.openTab", { name: t(`common.tab.${tabName}`) })}
				icon={TAB_ICONS[tabName]}
				onPress={() => router.dismissTo(`/${tabName}`)}
			/>
		</ScrollBody>
	);
};
