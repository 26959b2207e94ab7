import type { Release } from "@reelhand/models/release";
import { useCurrentTime } from "@reelhand/state/clock";
import { useRuntime } from "@reelhand/state/runtime-context";
import { createGrabCommand } from "@reelhand/state/titles/commands";
import { formatFileSize, joinFacts } from "@reelhand/ui/format-number";
import { formatAge } from "@reelhand/ui/format-time";
import { DownloadIcon, SuccessIcon } from "@reelhand/ui/icons";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { submitCommands } from "../../actions/commands";
import { IconButton } from "../../components/icon-button";
import { Row } from "../../components/row";
import { openConfirmation } from "../../components/sheet/confirmation";
import { Caption } from "../../primitives/text";

type Props = {
	serviceId: string;
	release: Release;
	isGrabbed: boolean;
	onGrabbed: (guid: string) => void;
};

export const ReleaseRow = ({ serviceId, release, isGrabbed, onGrabbed }: Props): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const now = useCurrentTime();
	const isRejected = release.rejections.length > 0;
	const submitGrab = async (): Promise<void> => {
		if (
			await submitCommands(
				runtime,
				[createGrabCommand(serviceId, release)],
				t("details.releases.grabbed"),
			)
		) {
			onGrabbed(release.guid);
		}
	};
	const confirmGrab = (): void =>
		openConfirmation({
			title: t("details.releases.rejectedTitle"),
			message: release.rejections.join("\n"),
			confirmLabel: t("details.releases.grabAnyway"),
			isDestructive: false,
			onConfirm: submitGrab,
		});
	return (
		<Row
			title={release.name}
			maxTitleLines={3}
			subtitle={joinFacts(
				release.quality,
				formatFileSize(release.sizeBytes),
				t("details.releases.score", { score: release.score }),
			)}
			controls={
				<IconButton
					label={t("details.releases.grab", { name: release.name })}
					icon={isGrabbed ? SuccessIcon : DownloadIcon}
					writesTo={[serviceId]}
					isDisabled={isGrabbed}
					onPress={isRejected ? confirmGrab : submitGrab}
				/>
			}
		>
			<Caption>
				{joinFacts(
					release.indexer,
					release.publishedAt && formatAge(release.publishedAt, now),
					release.seederCount !== null &&
						t("details.releases.seeders", { count: release.seederCount }),
				)}
			</Caption>
			{isRejected && (
				<Caption color="warning">
					{t("details.releases.rejected", { reasons: release.rejections.join("; ") })}
				</Caption>
			)}
		</Row>
	);
};
