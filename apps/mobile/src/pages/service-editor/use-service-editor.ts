import { yupResolver } from "@hookform/resolvers/yup";
import {
	EMPTY_SECRETS,
	PRODUCT_NAMES,
	type Service,
	type ServiceType,
} from "@reelhand/models/service";
import {
	type ServiceDraft,
	type ServiceFormValues,
	serviceFormSchema,
} from "@reelhand/models/service-form";
import type { Runtime } from "@reelhand/state/runtime";
import { useRuntime } from "@reelhand/state/runtime-context";
import {
	type ConnectionTestResult,
	testConnection,
} from "@reelhand/state/services/connection-test";
import { checkService } from "@reelhand/state/services/status";
import { readServiceSecrets } from "@reelhand/state/settings/secrets";
import { saveService } from "@reelhand/state/settings/services";
import { dequal } from "dequal";
import { useState } from "react";
import { type Control, useForm, useWatch } from "react-hook-form";
import { useDiscardGuard } from "../../hooks/use-discard-guard";
import { useDraftApproval } from "./use-draft-approval";

type ServiceEditor = {
	control: Control<ServiceFormValues>;
	/** The result of the last test, if the form has not changed since. */
	testResult: ConnectionTestResult | undefined;
	selectType: (type: ServiceType) => void;
	testService: () => Promise<void>;
	saveAndLeave: () => Promise<void>;
	leaveEditor: () => void;
};

const createInitialValues = (
	runtime: Runtime,
	type: ServiceType,
	service: Service | undefined,
): ServiceFormValues => ({
	...((service && readServiceSecrets(runtime, service)) ?? EMPTY_SECRETS),
	type,
	name: service?.name ?? PRODUCT_NAMES[type],
	baseUrl: service?.baseUrl ?? "",
	alternateUrl: service?.alternateUrl ?? "",
	allowSelfSigned: (service?.certificatePins.length ?? 0) > 0,
});

export const useServiceEditor = (
	initialType: ServiceType,
	service: Service | undefined,
): ServiceEditor => {
	const runtime = useRuntime();
	const [initialValues] = useState(() => createInitialValues(runtime, initialType, service));
	const { control, handleSubmit, getValues, setValue } = useForm({
		defaultValues: initialValues,
		resolver: yupResolver(serviceFormSchema),
	});
	const values = useWatch({ control });
	const leaveEditor = useDiscardGuard(!dequal(values, initialValues));
	const submitWhenApproved = useDraftApproval(service, initialValues);
	const [lastTest, setLastTest] = useState<{
		values: ServiceFormValues;
		result: ConnectionTestResult;
	}>();

	const testDraft = async (draft: ServiceDraft): Promise<void> => {
		const testedValues = structuredClone(getValues());
		setLastTest(undefined);
		setLastTest({ values: testedValues, result: await testConnection(runtime, draft) });
	};
	const saveDraft = (draft: ServiceDraft): void => {
		void checkService(runtime, saveService(runtime, draft, service?.id).id);
		leaveEditor();
	};
	return {
		control,
		leaveEditor,
		testResult: dequal(lastTest?.values, values) ? lastTest?.result : undefined,
		selectType: (type) => {
			if (getValues("name") === PRODUCT_NAMES[getValues("type")]) {
				setValue("name", PRODUCT_NAMES[type]);
			}
			setValue("type", type);
		},
		testService: handleSubmit((validValues) => submitWhenApproved(validValues, testDraft)),
		saveAndLeave: handleSubmit((validValues) => submitWhenApproved(validValues, saveDraft)),
	};
};
