import { INTENT_NAMES } from "@reelhand/companion/intents/names";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/screen";
import { NotFoundPage } from "../not-found";
import { AddIntentView } from "./add-intent";
import { StatusIntentView } from "./status-intent";

export const IntentPage = (): ReactElement => {
	const { t } = useTranslation();
	// A repeated query parameter arrives as an array.
	const { name, title = "" } = useLocalSearchParams<{ name: string; title?: string | string[] }>();
	const intent = INTENT_NAMES.find((candidate) => candidate === name);
	if (!intent) {
		return <NotFoundPage />;
	}
	const term = [title].flat().join(" ");
	return (
		<Screen title={t(`companion.intent.${intent}`)}>
			{intent === "add-movie" || intent === "add-show" ? (
				<AddIntentView
					key={`${intent}:${term}`}
					kind={intent === "add-movie" ? "movie" : "series"}
					initialTerm={term}
				/>
			) : (
				<StatusIntentView intent={intent} />
			)}
		</Screen>
	);
};
