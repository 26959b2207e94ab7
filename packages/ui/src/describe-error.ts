import type { FieldError } from "@reelhand/models/form-fields";
import type { ServiceError } from "@reelhand/models/service-error";
import { t } from "@reelhand/translations";

/** Returns the cause of `error` and the next step. `name` is the service's display name. */
export const describeServiceError = (error: ServiceError, name: string): string =>
	error.kind === "redirect" && error.detail === ""
		? t("errors.service.htmlResponse", { name })
		: t(`errors.service.${error.kind}`, { name, detail: error.detail });

/** Translates a validation message, which the form schemas set to a `FieldError` code. */
export const describeFieldError = (message: string | undefined): string | undefined =>
	message && t(`errors.field.${message as FieldError}`);
