import {
	filterServices,
	SERVICE_TYPES,
	type Service,
	type ServiceType,
} from "@reelhand/models/service";
import { resolveSettings, type Settings } from "@reelhand/models/settings";
import { isSettingsRecordList } from "@reelhand/models/settings-schema";
import { getManagerType, type TitleKind } from "@reelhand/models/title";
import { atom } from "jotai";
import { useMemo } from "react";
import { memoizePerRuntime, type Runtime } from "../runtime";
import { useRuntime, useRuntimeAtom } from "../runtime-context";
import type { StorageProblem } from "../storage/mirrored-value";
import { defineStoredValue } from "../storage/stored-value";

export const storedRecords = defineStoredValue("settings", isSettingsRecordList, []);

export const getSettingsAtom = memoizePerRuntime((runtime) => {
	const recordsAtom = storedRecords.getAtom(runtime);
	return atom((get) => resolveSettings(get(recordsAtom).value));
});

export const getSettings = (runtime: Runtime): Settings =>
	runtime.store.get(getSettingsAtom(runtime));

export const findService = (
	settings: Settings,
	serviceId: string | undefined,
): Service | undefined => settings.services.find((service) => service.id === serviceId);

export const getServiceName = (settings: Settings, serviceId: string): string =>
	findService(settings, serviceId)?.name ?? "";

export const useSettings = (): Settings => useRuntimeAtom(getSettingsAtom(useRuntime()));

export const useServices = (types: readonly ServiceType[] = SERVICE_TYPES): Service[] => {
	const { services } = useSettings();
	return useMemo(() => filterServices(services, types), [services, types]);
};

export const useManagers = (kind: TitleKind): Service[] =>
	useServices(useMemo(() => [getManagerType(kind)], [kind]));

export const useService = (serviceId: string | undefined): Service | undefined =>
	findService(useSettings(), serviceId);

export const useSettingsProblem = (): StorageProblem | null =>
	useRuntimeAtom(storedRecords.getAtom(useRuntime())).problem;
