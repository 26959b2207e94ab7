import type { Download } from "@reelhand/models/downloads";
import { isDownloadBlocked } from "@reelhand/models/downloads";
import { useRuntime } from "@reelhand/state/runtime-context";
import { getDownloadName } from "@reelhand/ui/describe-download";
import { dequal } from "dequal";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { createJobPauseAction, openDownloadMenu } from "../../actions/downloads/download-menu";
import { Button } from "../../components/button";
import { DownloadProgress } from "../../components/download-progress";
import { IconButton } from "../../components/icon-button";
import { Poster } from "../../components/poster";
import { Row } from "../../components/row";

const DownloadRowContent = ({ download }: { download: Download }): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const openRowMenu = (): void => openDownloadMenu(runtime, download);
	return (
		<Row
			title={getDownloadName(download)}
			leading={<Poster title={download.title} isThumbnail />}
			controls={
				isDownloadBlocked(download) ? (
					<Button
						label={t("downloads.fix")}
						size="small"
						variant="secondary"
						onPress={openRowMenu}
					/>
				) : (
					download.queuedJob && (
						<IconButton {...createJobPauseAction(runtime, download.queuedJob)} />
					)
				)
			}
			onPress={openRowMenu}
			onLongPress={openRowMenu}
		>
			<DownloadProgress download={download} />
		</Row>
	);
};

/** Every poll creates new `Download` objects, so rows are compared by value. */
export const DownloadRow = memo(DownloadRowContent, dequal);
