import {
	PRODUCT_NAMES,
	SERVICE_TYPES,
	type Service,
	type ServiceType,
} from "@reelhand/models/service";
import { getStatusForError } from "@reelhand/models/service-error";
import { useRuntime } from "@reelhand/state/runtime-context";
import type { ConnectionTestResult } from "@reelhand/state/services/connection-test";
import { deleteService } from "@reelhand/state/settings/services";
import { useService } from "@reelhand/state/settings/store";
import { describeServiceError } from "@reelhand/ui/describe-error";
import { DeleteIcon } from "@reelhand/ui/icons";
import { describeServiceStatus } from "@reelhand/ui/statuses";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/banner";
import { Button } from "../../components/button";
import { SwitchRow } from "../../components/form/switch-row";
import { TextField } from "../../components/form/text-field";
import { Screen } from "../../components/screen";
import { FormBody } from "../../components/screen/form-body";
import { openConfirmation } from "../../components/sheet/confirmation";
import { SegmentedControl } from "../../primitives/segmented-control";
import { HStack } from "../../primitives/stack";
import { NotFoundPage } from "../not-found";
import { AdvancedFields } from "./advanced-fields";
import { useServiceEditor } from "./use-service-editor";

const EXAMPLE_URLS: Record<ServiceType, string> = {
	movies: "http://192.168.1.10:7878",
	series: "http://192.168.1.10:8989",
	downloader: "http://192.168.1.10:8080",
	server: "http://192.168.1.10",
};

const TestResultBanner = ({
	result,
	type,
}: {
	result: ConnectionTestResult;
	type: ServiceType;
}): ReactElement => {
	const { label, tone } = describeServiceStatus(
		result.error ? getStatusForError(result.error) : "online",
	);
	const productName = PRODUCT_NAMES[type];
	return (
		<Banner
			tone={tone}
			message={label}
			detail={
				result.error
					? describeServiceError(result.error, productName)
					: `${productName} ${result.version}`
			}
		/>
	);
};

const ServiceForm = ({
	initialType,
	service,
}: {
	initialType: ServiceType;
	service?: Service;
}): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { control, testResult, selectType, testService, saveAndLeave, leaveEditor } =
		useServiceEditor(initialType, service);
	const { field: selfSignedField } = useController({ control, name: "allowSelfSigned" });
	const type = useWatch({ control, name: "type" });

	const confirmDeletion = ({ id, name }: Service): void =>
		openConfirmation({
			title: t("common.deleteTitle", { name }),
			message: t("services.deleteMessage"),
			confirmLabel: t("common.delete"),
			onConfirm: () => {
				deleteService(runtime, id);
				leaveEditor();
			},
		});

	return (
		<Screen title={service ? t("services.edit") : t("services.addTitle")}>
			<FormBody>
				{!service && (
					<SegmentedControl
						values={SERVICE_TYPES}
						selectedValue={type}
						getLabel={(value) => PRODUCT_NAMES[value]}
						onSelect={selectType}
					/>
				)}
				<TextField control={control} name="name" label={t("common.name")} autoCapitalize="words" />
				<TextField
					control={control}
					name="baseUrl"
					label={t("services.form.baseUrl")}
					hint={t("services.form.baseUrlHint", { url: EXAMPLE_URLS[type] })}
					inputMode="url"
				/>
				<TextField
					control={control}
					name="apiKey"
					label={t("services.form.apiKey")}
					hint={t(`services.form.apiKeyHint.${type}`)}
					isSecret
				/>
				{runtime.ports.transport.inspectCertificate && (
					<SwitchRow
						label={t("services.form.allowSelfSigned")}
						subtitle={t("services.form.allowSelfSignedHint")}
						value={selfSignedField.value}
						onChange={(value) => void selfSignedField.onChange(value)}
					/>
				)}
				<AdvancedFields control={control} />
				{testResult && <TestResultBanner result={testResult} type={type} />}
				<HStack>
					<Button
						label={t("services.form.test")}
						variant="secondary"
						isFlexible
						onPress={testService}
					/>
					<Button label={t("common.save")} isFlexible onPress={saveAndLeave} />
				</HStack>
				{service && (
					<Button
						label={t("services.delete")}
						icon={DeleteIcon}
						variant="secondary"
						isDestructive
						onPress={() => confirmDeletion(service)}
					/>
				)}
			</FormBody>
		</Screen>
	);
};

export const NewServicePage = (): ReactElement => {
	const { type } = useLocalSearchParams<{ type?: string }>();
	return (
		<ServiceForm initialType={SERVICE_TYPES.find((candidate) => candidate === type) ?? "movies"} />
	);
};

export const EditServicePage = (): ReactElement => {
	const { id } = useLocalSearchParams<{ id: string }>();
	// The form keeps the service that it opened with, also while it closes after a deletion.
	const [service] = useState(useService(id));
	return service ? <ServiceForm initialType={service.type} service={service} /> : <NotFoundPage />;
};
