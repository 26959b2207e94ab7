import type { DownloaderQueue } from "@reelhand/models/downloader";
import type { Service } from "@reelhand/models/service";
import { MEBIBYTE } from "@reelhand/models/units";
import type { Runtime } from "@reelhand/state/runtime";
import { t } from "@reelhand/translations";
import { formatSpeed } from "@reelhand/ui/format-number";
import { formatDuration } from "@reelhand/ui/format-time";
import { AddIcon, SpeedIcon, TimerIcon } from "@reelhand/ui/icons";
import { openMenu } from "../../components/sheet/menu";
import { createOptions } from "../../components/sheet/picker";
import { openSheet } from "../../components/sheet/store";
import { AddNzbForm } from "./add-nzb-sheet";
import { createOperationPickerAction } from "./operation-picker";

const PAUSE_DURATIONS_MINUTES = [5, 15, 30, 60, 180, 360];
const SPEED_LIMITS = [null, ...[1, 2, 5, 10, 25, 50].map((mebibytes) => mebibytes * MEBIBYTE)];

export const openDownloaderMenu = (
	runtime: Runtime,
	service: Service,
	queue: DownloaderQueue,
): void =>
	openMenu({ title: service.name }, [
		createOperationPickerAction(runtime, service.id, {
			label: t("downloads.pauseFor"),
			icon: TimerIcon,
			options: createOptions(PAUSE_DURATIONS_MINUTES, (minutes) => formatDuration(minutes * 60)),
			createOperation: (minutes) => ({ type: "pauseTimed", minutes }),
		}),
		createOperationPickerAction(runtime, service.id, {
			label: t("downloads.speedLimit"),
			icon: SpeedIcon,
			options: createOptions(SPEED_LIMITS, (limit) =>
				limit ? formatSpeed(limit) : t("downloads.noLimit"),
			),
			selectedValue: queue.limitBytesPerSecond,
			createOperation: (bytesPerSecond) => ({ type: "limitSpeed", bytesPerSecond }),
		}),
		{
			label: t("downloads.addNzb"),
			icon: AddIcon,
			writesTo: [service.id],
			onPress: () =>
				openSheet({ title: t("downloads.addNzb"), subtitle: service.name }, (close) => (
					<AddNzbForm serviceId={service.id} close={close} />
				)),
		},
	]);
