import { VM_OPERATIONS } from "@reelhand/models/unraid";
import { useServiceQuery } from "@reelhand/state/query/hooks";
import { useRuntime } from "@reelhand/state/runtime-context";
import { createVmsQuery } from "@reelhand/state/server/queries";
import { VmIcon } from "@reelhand/ui/icons";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { openVmMenu } from "../../actions/server/power-actions";
import { SkeletonRows } from "../../components/row";
import { ListBody } from "../../components/screen/list-body";
import { RunStateRow } from "./run-state-row";

export const VmsView = ({
	serviceId,
	serverPicker,
}: {
	serviceId: string;
	serverPicker: ReactNode;
}): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { data: vms = [], statuses } = useServiceQuery(createVmsQuery(serviceId));
	return (
		<ListBody
			items={vms}
			statuses={statuses}
			getKey={(vm) => vm.id}
			renderItem={(vm) => (
				<RunStateRow
					item={vm}
					onPress={
						VM_OPERATIONS[vm.state].length > 0
							? () => openVmMenu(runtime, serviceId, vm)
							: undefined
					}
				/>
			)}
			header={serverPicker}
			loadingView={<SkeletonRows count={3} />}
			emptyMessage={{ icon: VmIcon, title: t("server.noVms") }}
		/>
	);
};
