import { yupResolver } from "@hookform/resolvers/yup";
import type { SyncErrorKind } from "@reelhand/models/sync-error";
import { useRuntime } from "@reelhand/state/runtime-context";
import { getSyncErrorKind, joinSyncGroup } from "@reelhand/state/sync/membership";
import { describeFieldError } from "@reelhand/ui/describe-error";
import { SyncIcon } from "@reelhand/ui/icons";
import { CORNER_RADIUS, FONT_FAMILY } from "@reelhand/ui/tokens";
import { type SyncMembership, syncMembershipSchema } from "@reelhand/vault/sync-code";
import Constants from "expo-constants";
import { type ReactElement, useState } from "react";
import { type Control, useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { Button } from "../components/button";
import { Text } from "../primitives/text";
import { COLORS, OVERSCAN_MARGIN, scaleSize } from "../theme";

const DEFAULT_SERVER_URL: string = Constants.expoConfig?.extra?.syncServerUrl;

type FieldProps = { control: Control<SyncMembership>; name: keyof SyncMembership; label: string };

const Field = ({ control, name, label }: FieldProps): ReactElement => {
	const { field, fieldState } = useController({ control, name });
	const [isFocused, setIsFocused] = useState(false);
	return (
		<View style={styles.field}>
			<Text variant="smallLabel">{label}</Text>
			<TextInput
				aria-label={label}
				value={field.value}
				onChangeText={field.onChange}
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
				autoCapitalize="none"
				autoCorrect={false}
				style={[styles.input, isFocused && styles.focusedInput]}
			/>
			{fieldState.error && (
				<Text role="alert" variant="caption" color="danger">
					{describeFieldError(fieldState.error.message)}
				</Text>
			)}
		</View>
	);
};

export const JoinPage = (): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const [errorKind, setErrorKind] = useState<SyncErrorKind>();
	const {
		control,
		handleSubmit,
		formState: { isSubmitting },
	} = useForm({
		defaultValues: { code: "", serverUrl: DEFAULT_SERVER_URL },
		resolver: yupResolver(syncMembershipSchema),
	});
	const joinGroup = handleSubmit((membership) =>
		joinSyncGroup(runtime, membership).catch((error) => setErrorKind(getSyncErrorKind(error))),
	);
	return (
		<View style={styles.root}>
			<View style={styles.column}>
				<Text role="heading" variant="display">
					{t("tv.joinTitle")}
				</Text>
				<Text color="neutral">{t("tv.joinText")}</Text>
			</View>
			<View style={styles.column}>
				<Field control={control} name="code" label={t("sync.code")} />
				<Field control={control} name="serverUrl" label={t("sync.server")} />
				{errorKind && (
					<Text role="alert" color="danger">
						{t(`sync.error.${errorKind}`)}
					</Text>
				)}
				<Button
					label={isSubmitting ? t("common.working") : t("sync.join")}
					icon={SyncIcon}
					onPress={joinGroup}
				/>
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	root: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: scaleSize(48),
		paddingHorizontal: OVERSCAN_MARGIN * 1.5,
	},
	column: { flex: 1, gap: scaleSize(16) },
	field: { gap: scaleSize(6) },
	input: {
		height: scaleSize(42),
		paddingHorizontal: scaleSize(12),
		borderWidth: scaleSize(2),
		borderRadius: scaleSize(CORNER_RADIUS),
		borderColor: "transparent",
		fontFamily: FONT_FAMILY,
		fontSize: scaleSize(15),
		color: COLORS.text,
		backgroundColor: COLORS.surface,
	},
	focusedInput: { borderColor: COLORS.text },
});
