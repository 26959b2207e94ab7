import {
	type ImportCandidate,
	isCandidateMatched,
	selectDefaultCandidates,
} from "@reelhand/models/downloads";
import type { Service } from "@reelhand/models/service";
import { createImportCommand } from "@reelhand/state/downloads/commands";
import { createImportCandidatesQuery } from "@reelhand/state/downloads/queries";
import { useServiceQuery } from "@reelhand/state/query/hooks";
import { useRuntime } from "@reelhand/state/runtime-context";
import { useService } from "@reelhand/state/settings/store";
import { formatEpisodeRange, formatTitleWithYear } from "@reelhand/ui/describe-title";
import { formatFileSize, joinFacts } from "@reelhand/ui/format-number";
import { EditIcon, FileIcon } from "@reelhand/ui/icons";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { submitCommands } from "../../actions/commands";
import { navigateBack } from "../../actions/navigation";
import { Button } from "../../components/button";
import { IconButton } from "../../components/icon-button";
import { CheckboxRow } from "../../components/row";
import { Screen } from "../../components/screen";
import { ListBody } from "../../components/screen/list-body";
import { openSheet } from "../../components/sheet/store";
import { Caption, Text } from "../../primitives/text";
import { NotFoundPage } from "../not-found";
import { type CandidateMatch, MatchForm } from "./match-sheet";

type CandidateChoice = Partial<CandidateMatch> & { isSelected?: boolean };

type RowProps = {
	service: Service;
	candidate: ImportCandidate & { isSelected: boolean };
	onChange: (choice: CandidateChoice) => void;
};

const CandidateRow = ({ service, candidate, onChange }: RowProps): ReactElement => {
	const { t } = useTranslation();
	const isMatched = isCandidateMatched(candidate);
	const label = t("downloads.import.changeMatch");
	const openMatchSheet = (): void =>
		openSheet({ title: label, subtitle: candidate.name }, (close) => (
			<MatchForm
				service={service}
				initialQuery={candidate.title?.name ?? ""}
				onMatch={(match) => {
					onChange({ ...match, isSelected: true });
					close();
				}}
			/>
		));
	return (
		<CheckboxRow
			title={candidate.name}
			maxTitleLines={3}
			subtitle={joinFacts(candidate.quality, formatFileSize(candidate.sizeBytes))}
			isChecked={candidate.isSelected}
			onPress={isMatched ? () => onChange({ isSelected: !candidate.isSelected }) : openMatchSheet}
			controls={<IconButton label={label} icon={EditIcon} onPress={openMatchSheet} />}
		>
			<Text variant="smallLabel" color={isMatched ? "text" : "warning"}>
				{isMatched && candidate.title
					? t("downloads.import.match", {
							name: joinFacts(
								formatTitleWithYear(candidate.title),
								formatEpisodeRange(candidate.episodes),
							),
						})
					: t("downloads.import.noMatch")}
			</Text>
			{candidate.rejections.length > 0 && (
				<Caption color="warning">{candidate.rejections.join("\n")}</Caption>
			)}
		</CheckboxRow>
	);
};

export const ManualImportPage = (): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { serviceId, downloadId } = useLocalSearchParams<{
		serviceId?: string;
		downloadId?: string;
	}>();
	const service = useService(serviceId);
	const { data = [], statuses } = useServiceQuery(
		service && downloadId ? createImportCandidatesQuery(service.id, downloadId) : null,
	);
	const [choices, setChoices] = useState<Record<string, CandidateChoice>>({});
	if (!service || !downloadId) {
		return <NotFoundPage />;
	}

	const preselected = selectDefaultCandidates(data);
	const candidates = data.map((candidate) => ({
		...candidate,
		isSelected: preselected.includes(candidate),
		...choices[candidate.path],
	}));
	const selectedCandidates = candidates.filter((candidate) => candidate.isSelected);
	const importSelected = async (): Promise<void> => {
		if (
			await submitCommands(
				runtime,
				[createImportCommand(service.id, downloadId, selectedCandidates)],
				t("downloads.import.started"),
			)
		) {
			navigateBack();
		}
	};
	return (
		<Screen title={t("downloads.importByHand")}>
			<ListBody
				items={candidates}
				statuses={statuses}
				getKey={(candidate) => candidate.path}
				renderItem={(candidate) => (
					<CandidateRow
						service={service}
						candidate={candidate}
						onChange={(choice) =>
							setChoices((current) => ({
								...current,
								[candidate.path]: { ...current[candidate.path], ...choice },
							}))
						}
					/>
				)}
				header={<Caption>{t("downloads.import.intro")}</Caption>}
				footer={
					candidates.length > 0 && (
						<Button
							label={t("downloads.import.submit", { count: selectedCandidates.length })}
							writesTo={[service.id]}
							isDisabled={selectedCandidates.length === 0}
							onPress={importSelected}
						/>
					)
				}
				emptyMessage={{
					icon: FileIcon,
					title: t("downloads.import.none"),
					text: t("downloads.import.noneText"),
				}}
			/>
		</Screen>
	);
};
