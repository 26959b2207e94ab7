import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { Button } from "../button";
import { SwitchRow } from "../form/switch-row";
import { openSheet } from "./store";

export type Confirmation = {
	title: string;
	message: string;
	confirmLabel: string;
	isDestructive?: boolean;
	/** Adds a switch that starts off. */
	optionLabel?: string;
	onConfirm: (isOptionOn: boolean) => unknown;
};

const ConfirmationForm = ({
	message,
	confirmLabel,
	isDestructive = true,
	optionLabel,
	onConfirm,
	close,
}: Confirmation & { close: () => void }): ReactElement => {
	const { t } = useTranslation();
	const [isOptionOn, setIsOptionOn] = useState(false);
	return (
		<VStack gap={2}>
			<Text color="neutral">{message}</Text>
			{optionLabel !== undefined && (
				<SwitchRow label={optionLabel} value={isOptionOn} onChange={setIsOptionOn} />
			)}
			<VStack>
				<Button
					label={confirmLabel}
					isDestructive={isDestructive}
					onPress={() => {
						close();
						return onConfirm(isOptionOn);
					}}
				/>
				<Button label={t("common.cancel")} variant="secondary" onPress={close} />
			</VStack>
		</VStack>
	);
};

export const openConfirmation = (confirmation: Confirmation): void =>
	openSheet({ title: confirmation.title }, (close) => (
		<ConfirmationForm {...confirmation} close={close} />
	));
