import { type Download, getDownloadPercent, isDownloadBlocked } from "@reelhand/models/downloads";
import {
	describeBlockReason,
	describeDownloadContent,
	describeDownloadProgress,
	getDownloadName,
} from "@reelhand/ui/describe-download";
import { describeDownloadState } from "@reelhand/ui/statuses";
import type { ReactElement } from "react";
import { ProgressBar } from "../primitives/progress-bar";
import { HStack, VStack } from "../primitives/stack";
import { StatusLabel } from "../primitives/status-label";
import { Caption } from "../primitives/text";

export const DownloadProgress = ({ download }: { download: Download }): ReactElement => (
	<>
		<HStack>
			<StatusLabel {...describeDownloadState(download.state)} />
			<VStack isFlexible>
				<Caption numberOfLines={1}>{describeDownloadContent(download)}</Caption>
			</VStack>
		</HStack>
		{isDownloadBlocked(download) ? (
			<Caption numberOfLines={3}>{describeBlockReason(download)}</Caption>
		) : (
			<>
				<ProgressBar
					percent={getDownloadPercent(download)}
					label={getDownloadName(download)}
					color={download.state === "downloading" ? "text" : "neutral"}
				/>
				<Caption>{describeDownloadProgress(download)}</Caption>
			</>
		)}
	</>
);
