import { areOptionsAvailable, createInitialOptions } from "@reelhand/models/add-options";
import { PRODUCT_NAMES, type Service } from "@reelhand/models/service";
import type { ServiceError } from "@reelhand/models/service-error";
import { getManagerType, type TitleSummary } from "@reelhand/models/title";
import { runCommand } from "@reelhand/state/command";
import { createAddCommand } from "@reelhand/state/library/commands";
import { useRuntime } from "@reelhand/state/runtime-context";
import { selectHealthyService, storedHealth } from "@reelhand/state/services/health";
import { useSettings } from "@reelhand/state/settings/store";
import { readStoredValue } from "@reelhand/state/storage/stored-value";
import { t } from "@reelhand/translations";
import { describeServiceError } from "@reelhand/ui/describe-error";
import { AddIcon } from "@reelhand/ui/icons";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "../../components/banner";
import { Button } from "../../components/button";
import { useEditorOptions } from "../../components/options/use-editor-options";
import { CheckboxRow, ValueRow } from "../../components/row";
import { SectionHeading } from "../../components/section";
import { createTitleHeader, hasOpenSheet, openSheet } from "../../components/sheet/store";
import { VStack } from "../../primitives/stack";
import type { IconAction } from "../action";
import { showError } from "../feedback";
import { createAddServiceAction } from "../navigation";
import { type AddTarget, AddTargetFields, type TargetChoice } from "./add-target-fields";
import { reportSuccessfulAdd } from "./report-add";

type Props = { title: TitleSummary; managers: Service[]; close: () => void };

type AddResult = { service: Service; error: ServiceError | null };

const AddForm = ({ title, managers, close }: Props): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { defaultPresets, preferences } = useSettings();
	const serverOptions = useEditorOptions(managers.map(({ id }) => id));
	const [initialService] = useState(() =>
		selectHealthyService(managers, readStoredValue(runtime, storedHealth)),
	);
	const [choices, setChoices] = useState<Record<string, Partial<TargetChoice>>>({});
	const [results, setResults] = useState<AddResult[]>([]);
	const successes = results.filter((result) => !result.error);

	const targets = managers
		.map((service, index): AddTarget => {
			const choice = {
				isSelected: service === initialService,
				preset: defaultPresets[service.id],
				changes: {},
				...choices[service.id],
			};
			const available = serverOptions.data[index];
			const options = {
				...createInitialOptions(preferences.addDefaults, available),
				...choice.preset?.options,
				...choice.changes,
			};
			return { ...choice, service, options, available, status: serverOptions.statuses[index] };
		})
		.filter((target) => !successes.some((result) => result.service === target.service));
	const selectedTargets = targets.filter((target) => target.isSelected);
	const canAdd =
		selectedTargets.length > 0 &&
		selectedTargets.every(
			({ options, available }) => available && areOptionsAvailable(options, available),
		);

	const updateChoice = ({ id }: Service, choice: Partial<TargetChoice>): void =>
		setChoices((current) => ({ ...current, [id]: { ...current[id], ...choice } }));
	const addToSelected = async (): Promise<void> => {
		const newResults = await Promise.all(
			selectedTargets.map(async ({ service, options }) => ({
				service,
				error: await runCommand(runtime, createAddCommand(service.id, title, options)),
			})),
		);
		const errorMessages = newResults.flatMap(({ service, error }) =>
			error ? [describeServiceError(error, service.name)] : [],
		);
		if (errorMessages.length > 0) {
			// The user can close the sheet while the add is under way.
			if (!hasOpenSheet()) {
				showError(errorMessages.join("\n"));
			}
			return setResults([...successes, ...newResults]);
		}
		close();
		await reportSuccessfulAdd(
			runtime,
			newResults.map(({ service }) => service.name),
		);
	};

	return (
		<VStack gap={1.5}>
			<View>
				{targets.map(({ service, isSelected }) =>
					managers.length > 1 ? (
						<CheckboxRow
							key={service.id}
							title={service.name}
							isChecked={isSelected}
							onPress={() => updateChoice(service, { isSelected: !isSelected })}
						/>
					) : (
						<ValueRow key={service.id} label={t("add.service")} value={service.name} />
					),
				)}
			</View>
			{selectedTargets.map((target) => (
				<View key={target.service.id}>
					{selectedTargets.length > 1 && <SectionHeading title={target.service.name} />}
					<AddTargetFields
						target={target}
						onChange={(choice) => updateChoice(target.service, choice)}
					/>
				</View>
			))}
			{results.map(({ service, error }) => (
				<Banner
					key={service.id}
					tone={error ? "warning" : "success"}
					message={
						error
							? describeServiceError(error, service.name)
							: t("add.added", { names: service.name })
					}
					detail={error ? service.name : undefined}
				/>
			))}
			<Button
				label={t("add.add")}
				icon={AddIcon}
				writesTo={selectedTargets.map(({ service }) => service.id)}
				isDisabled={!canAdd}
				onPress={addToSelected}
			/>
		</VStack>
	);
};

/** Opens the Add sheet for `managers`. With none, it leads to adding a service. */
export const createAddAction = (title: TitleSummary, managers: Service[]): IconAction => {
	const managerType = getManagerType(title.kind);
	if (managers.length === 0) {
		return {
			...createAddServiceAction(managerType),
			label: t("add.connectManager", { product: PRODUCT_NAMES[managerType] }),
		};
	}
	return {
		label: t("add.add"),
		icon: AddIcon,
		writesTo: managers.map(({ id }) => id),
		onPress: () =>
			openSheet(createTitleHeader(title), (close) => (
				<AddForm title={title} managers={managers} close={close} />
			)),
	};
};
