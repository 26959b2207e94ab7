import { isDefined } from "@reelhand/models/collections";
import { MAX_SECRET_HEADER_COUNT, type ServiceFormValues } from "@reelhand/models/service-form";
import { AddIcon, DeleteIcon, ExpandIcon, ForwardIcon } from "@reelhand/ui/icons";
import { type ReactElement, useState } from "react";
import { type Control, useFieldArray, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/button";
import { TextField } from "../../components/form/text-field";
import { Row } from "../../components/row";
import { Card } from "../../primitives/card";
import { Icon } from "../../primitives/icon";
import { WrapStack } from "../../primitives/stack";

type Props = { control: Control<ServiceFormValues> };

const SecretHeaderFields = ({ control }: Props): ReactElement => {
	const { t } = useTranslation();
	const { fields, append, remove } = useFieldArray({ control, name: "headers" });
	return (
		<>
			{fields.map((field, index) => (
				<Card key={field.id}>
					<TextField
						control={control}
						name={`headers.${index}.name`}
						label={t("services.form.headerName", { number: index + 1 })}
					/>
					<TextField
						control={control}
						name={`headers.${index}.value`}
						label={t("services.form.headerValue", { number: index + 1 })}
						isSecret
					/>
					<WrapStack>
						<Button
							label={t("services.form.removeHeader")}
							icon={DeleteIcon}
							size="small"
							variant="secondary"
							onPress={() => remove(index)}
						/>
					</WrapStack>
				</Card>
			))}
			<Button
				label={t("services.form.addHeader")}
				icon={AddIcon}
				variant="secondary"
				isDisabled={fields.length >= MAX_SECRET_HEADER_COUNT}
				onPress={() => append({ name: "", value: "" })}
			/>
		</>
	);
};

export const AdvancedFields = ({ control }: Props): ReactElement => {
	const { t } = useTranslation();
	const [isOpened, setIsOpened] = useState(false);
	const { errors } = useFormState({ control });
	const isExpanded =
		isOpened ||
		[errors.alternateUrl, errors.basicUser, errors.basicPassword, errors.headers].some(isDefined);
	return (
		<>
			<Row
				title={t("services.form.advanced")}
				subtitle={t("services.form.advancedHint")}
				trailing={<Icon icon={isExpanded ? ExpandIcon : ForwardIcon} size={16} color="neutral" />}
				onPress={() => setIsOpened(!isExpanded)}
			/>
			{isExpanded && (
				<>
					<TextField
						control={control}
						name="alternateUrl"
						label={t("services.form.alternateUrl")}
						hint={t("services.form.alternateUrlHint")}
						inputMode="url"
					/>
					<TextField
						control={control}
						name="basicUser"
						label={t("services.form.basicUser")}
						hint={t("services.form.basicHint")}
					/>
					<TextField
						control={control}
						name="basicPassword"
						label={t("services.form.basicPassword")}
						isSecret
					/>
					<SecretHeaderFields control={control} />
				</>
			)}
		</>
	);
};
