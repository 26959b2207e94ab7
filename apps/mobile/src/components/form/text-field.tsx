import { describeFieldError } from "@reelhand/ui/describe-error";
import { MonitoredIcon, UnmonitoredIcon } from "@reelhand/ui/icons";
import { type ReactElement, useState } from "react";
import {
	type Control,
	type FieldPathByValue,
	type FieldValues,
	useController,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAnnouncement } from "../../hooks/use-announcement";
import { Input, type InputProps } from "../../primitives/input";
import { VStack } from "../../primitives/stack";
import { Caption, Text } from "../../primitives/text";
import { IconButton } from "../icon-button";

type Props<Values extends FieldValues> = InputProps & {
	control: Control<Values>;
	name: FieldPathByValue<Values, string>;
	hint?: string;
	/** Masks the text and adds a button that reveals it. */
	isSecret?: boolean;
};

export const TextField = <Values extends FieldValues>({
	control,
	name,
	hint,
	isSecret = false,
	...inputProps
}: Props<Values>): ReactElement => {
	const { t } = useTranslation();
	// The form focuses the first invalid field through `registerInput`, which also scrolls it into view.
	const {
		field: { ref: registerInput, value, onChange },
		fieldState,
	} = useController({ control, name });
	const [isRevealed, setIsRevealed] = useState(false);
	const errorMessage = describeFieldError(fieldState.error?.message);
	useAnnouncement(errorMessage);
	const revealButton = (
		<IconButton
			label={isRevealed ? t("common.hide") : t("common.show")}
			icon={isRevealed ? UnmonitoredIcon : MonitoredIcon}
			onPress={() => setIsRevealed(!isRevealed)}
		/>
	);
	return (
		<VStack gap={0.75}>
			<Text variant="smallLabel">{inputProps.label}</Text>
			<Input
				{...inputProps}
				ref={registerInput}
				value={value}
				onChangeText={onChange}
				hasError={fieldState.invalid}
				secureTextEntry={isSecret && !isRevealed}
				trailing={isSecret && revealButton}
			/>
			{errorMessage ? (
				<Caption role="alert" color="danger">
					{errorMessage}
				</Caption>
			) : (
				hint !== undefined && <Caption>{hint}</Caption>
			)}
		</VStack>
	);
};
