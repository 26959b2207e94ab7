import {
	addTitleWithPreset,
	findTitleMatches,
	type MatchResult,
	type TitleMatch,
} from "@reelhand/companion/intents/add-title";
import type { TitleKind } from "@reelhand/models/title";
import { useRuntime } from "@reelhand/state/runtime-context";
import { findDefaultPreset } from "@reelhand/state/settings/presets";
import { findService, useManagers, useSettings } from "@reelhand/state/settings/store";
import { joinFacts } from "@reelhand/ui/format-number";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Action } from "../../actions/action";
import { createAddAction } from "../../actions/add/add-sheet";
import { openPresetEditor } from "../../actions/add/preset-editor";
import { openTitle } from "../../actions/navigation";
import { Button } from "../../components/button";
import { SearchField } from "../../components/form/search-field";
import { Poster } from "../../components/poster";
import { Row } from "../../components/row";
import { ScrollBody } from "../../components/screen/scroll-body";
import { IntentAnswer } from "./answer";

const MatchRow = ({
	match: { title, isInLibrary },
	onAdded,
}: {
	match: TitleMatch;
	onAdded: (result: MatchResult) => void;
}): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const settings = useSettings();
	const managers = useManagers(title.kind);
	const preset = findDefaultPreset(settings, title.kind);
	const service = findService(settings, preset?.serviceId);
	// Without a default preset, the Add sheet asks for the options.
	const sheetAction = createAddAction(title, managers);
	const addAction: Action =
		preset && service
			? {
					...sheetAction,
					writesTo: [service.id],
					onPress: async () => {
						const { sentence, error } = await addTitleWithPreset(runtime, title, preset);
						onAdded({
							sentence,
							matches: [{ title, isInLibrary: !error || error.kind === "duplicate" }],
						});
						if (error?.kind === "staleOptions") {
							openPresetEditor({ service, preset });
						}
					},
				}
			: sheetAction;
	return (
		<Row
			role="link"
			title={title.name}
			subtitle={joinFacts(
				title.year,
				isInLibrary ? t("discover.inLibrary") : joinFacts(service?.name, preset?.name),
			)}
			leading={<Poster title={title} isThumbnail />}
			controls={!isInLibrary && <Button size="small" {...addAction} />}
			onPress={() => openTitle(title)}
		/>
	);
};

export const AddIntentView = ({
	kind,
	initialTerm,
}: {
	kind: TitleKind;
	initialTerm: string;
}): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const [searchText, setSearchText] = useState(initialTerm);
	// An object, so that submitting the same term again repeats the search.
	const [search, setSearch] = useState({ term: initialTerm });
	const [answer, setAnswer] = useState<{ search: typeof search; result: MatchResult }>();
	const result = answer?.search === search ? answer.result : undefined;

	useEffect(() => {
		let isCurrent = true;
		void findTitleMatches(runtime, kind, search.term).then(
			(matchResult) => isCurrent && setAnswer({ search, result: matchResult }),
		);
		return () => {
			isCurrent = false;
		};
	}, [runtime, kind, search]);

	return (
		<ScrollBody>
			<SearchField
				label={t("library.sort.title")}
				value={searchText}
				onChange={setSearchText}
				onSubmit={() => setSearch({ term: searchText })}
			/>
			<IntentAnswer sentence={result?.sentence} />
			<View>
				{result?.matches.map((match) => (
					<MatchRow
						key={match.title.externalId}
						match={match}
						onAdded={(added) => setAnswer({ search, result: added })}
					/>
				))}
			</View>
		</ScrollBody>
	);
};
