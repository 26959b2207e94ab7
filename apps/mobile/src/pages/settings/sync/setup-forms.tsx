import { yupResolver } from "@hookform/resolvers/yup";
import type { SyncErrorKind } from "@reelhand/models/sync-error";
import { useRuntime } from "@reelhand/state/runtime-context";
import { createSyncGroup, getSyncErrorKind, joinSyncGroup } from "@reelhand/state/sync/membership";
import { syncMembershipSchema } from "@reelhand/vault/sync-code";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { BUILD_CONFIG } from "../../../build-config";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { TextField } from "../../../components/form/text-field";
import { VStack } from "../../../primitives/stack";

const serverFormSchema = syncMembershipSchema.pick(["serverUrl"]);

export const CreateGroupForm = ({ close }: { close: () => void }): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { control, handleSubmit } = useForm({
		defaultValues: { serverUrl: BUILD_CONFIG.syncServerUrl },
		resolver: yupResolver(serverFormSchema),
	});
	const createGroup = handleSubmit(async ({ serverUrl }) => {
		await createSyncGroup(runtime, serverUrl);
		close();
	});
	return (
		<VStack gap={2}>
			<TextField
				control={control}
				name="serverUrl"
				label={t("sync.server")}
				hint={t("sync.serverHint")}
				inputMode="url"
			/>
			<Button label={t("sync.turnOn")} onPress={createGroup} />
		</VStack>
	);
};

export const JoinGroupForm = ({ close }: { close: () => void }): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { control, handleSubmit } = useForm({
		defaultValues: { serverUrl: BUILD_CONFIG.syncServerUrl, code: "" },
		resolver: yupResolver(syncMembershipSchema),
	});
	const [errorKind, setErrorKind] = useState<SyncErrorKind>();
	const joinGroup = handleSubmit((membership) =>
		joinSyncGroup(runtime, membership).then(close, (error) =>
			setErrorKind(getSyncErrorKind(error)),
		),
	);
	return (
		<VStack gap={2}>
			<TextField
				control={control}
				name="code"
				label={t("sync.code")}
				hint={t("sync.joinHint")}
				autoCapitalize="characters"
			/>
			<TextField control={control} name="serverUrl" label={t("sync.server")} inputMode="url" />
			{errorKind && (
				<Banner tone="danger" message={t("sync.failed")} detail={t(`sync.error.${errorKind}`)} />
			)}
			<Button label={t("sync.join")} onPress={joinGroup} />
		</VStack>
	);
};
