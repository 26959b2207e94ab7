import { KIBIBYTE } from "@reelhand/models/units";
import { t } from "@reelhand/translations";

const BYTE_UNITS = [
	"bytes",
	"kilobytes",
	"megabytes",
	"gigabytes",
	"terabytes",
	"petabytes",
] as const;

// Constructing an Intl formatter is slow on Hermes, so each is created once.
const integerFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });
const decimalFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
const ratingFormat = new Intl.NumberFormat(undefined, {
	minimumFractionDigits: 1,
	maximumFractionDigits: 1,
});

export const formatPercent = (percent: number): string =>
	t("values.percent", { value: decimalFormat.format(percent) });

export const formatRating = (rating: number): string =>
	t("values.rating", { value: ratingFormat.format(rating) });

const formatBytesInBase = (bytes: number, base: number): string => {
	const exponent = BYTE_UNITS.filter((_, index) => index > 0 && bytes >= base ** index).length;
	const value = bytes / base ** exponent;
	return t(`values.size.${BYTE_UNITS[exponent] ?? "bytes"}`, {
		value: (value < 100 ? decimalFormat : integerFormat).format(value),
	});
};

/** Uses powers of 1,024, as Radarr, Sonarr and SABnzbd do. */
export const formatFileSize = (bytes: number): string => formatBytesInBase(bytes, KIBIBYTE);

/** Uses powers of 1,000, as Unraid and drive labels do. */
export const formatDiskSize = (bytes: number): string => formatBytesInBase(bytes, 1000);

export const formatSpeed = (bytesPerSecond: number): string =>
	t("values.speed", { size: formatFileSize(bytesPerSecond) });

/** Joins the parts that are present into one line. */
export const joinFacts = (...parts: (string | number | null | undefined | false)[]): string =>
	parts.filter(Boolean).join(" · ");
