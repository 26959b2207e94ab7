import { dequal } from "dequal";
import { compareStrings } from "./collections";
import type { PortableSettings, SettingsEdit, SettingsRecord } from "./settings";

export type EditContext = { now: number; editId: string };

export const getRecordKey = (record: SettingsEdit): string => `${record.kind}:${record.id}`;

const indexRecords = (records: SettingsRecord[]): Map<string, SettingsRecord> =>
	new Map(records.map((record) => [getRecordKey(record), record]));

/** When the record last came into being or, for a tombstone, was deleted. */
const getLifecycleTime = (record: SettingsRecord): number =>
	record.value === null ? record.editedAt : record.createdAt;

/** The later edit wins. A deletion wins over any edit, and loses only to a later creation. */
const mergeRevisions = (first: SettingsRecord, second: SettingsRecord): SettingsRecord => {
	const deletionOrder = Number(first.value === null) - Number(second.value === null);
	const order =
		deletionOrder === 0
			? first.editedAt - second.editedAt || compareStrings(first.editId, second.editId)
			: getLifecycleTime(first) - getLifecycleTime(second) || deletionOrder;
	return {
		...(order >= 0 ? first : second),
		createdAt: Math.max(first.createdAt, second.createdAt),
	};
};

/** Returns a timestamp after every `previousTimestamps` value, even if the device clock is behind. */
const advanceTimestamp = (now: number, ...previousTimestamps: number[]): number =>
	Math.max(now, ...previousTimestamps.map((timestamp) => timestamp + 1));

export const applyEdits = (
	records: SettingsRecord[],
	edits: SettingsEdit[],
	{ now, editId }: EditContext,
): SettingsRecord[] => {
	const recordsByKey = indexRecords(records);
	for (const edit of edits) {
		const previous = recordsByKey.get(getRecordKey(edit));
		const isCreation = !previous || (previous.value === null && edit.value !== null);
		const editedAt = advanceTimestamp(now, previous?.editedAt ?? 0);
		recordsByKey.set(getRecordKey(edit), {
			...edit,
			createdAt: isCreation ? editedAt : previous.createdAt,
			editedAt,
			editId,
		});
	}
	return [...recordsByKey.values()];
};

/** Keeps the winning revision of each record. The order of the arguments does not matter. */
export const mergeRecords = (
	first: SettingsRecord[],
	second: SettingsRecord[],
): SettingsRecord[] => {
	const recordsByKey = indexRecords(first);
	for (const record of second) {
		const current = recordsByKey.get(getRecordKey(record));
		recordsByKey.set(getRecordKey(record), current ? mergeRevisions(current, record) : record);
	}
	return [...recordsByKey.values()].sort((left, right) =>
		compareStrings(getRecordKey(left), getRecordKey(right)),
	);
};

/** Merges the live `imported` records as new creations, which win over tombstones on other devices. */
export const importRecords = (
	records: SettingsRecord[],
	imported: SettingsRecord[],
	{ now, editId }: EditContext,
): SettingsRecord[] => {
	const recordsByKey = indexRecords(records);
	const liveRecords = imported
		.filter((record) => record.value !== null)
		.sort((first, second) => first.createdAt - second.createdAt);
	liveRecords.forEach((record, index) => {
		const previous = recordsByKey.get(getRecordKey(record));
		// Adding `index` preserves creation order, which is the default display order.
		const createdAt = advanceTimestamp(now + index, record.editedAt, previous?.editedAt ?? 0);
		recordsByKey.set(getRecordKey(record), { ...record, createdAt, editedAt: createdAt, editId });
	});
	return [...recordsByKey.values()];
};

export type ImportChange = { record: SettingsRecord; isNew: boolean };

const getComparableValue = (record: SettingsRecord, settings: PortableSettings): unknown =>
	record.kind === "service" && record.value
		? { ...record.value, secretsRef: null, secrets: settings.secrets[record.value.secretsRef] }
		: record.value;

/** Lists the records that importing `imported` adds to or changes in `current`. */
export const listImportChanges = (
	current: PortableSettings,
	imported: PortableSettings,
): ImportChange[] => {
	const recordsByKey = indexRecords(current.records);
	return imported.records.flatMap((record): ImportChange[] => {
		const previous = recordsByKey.get(getRecordKey(record));
		if (record.value === null) {
			return [];
		}
		if (!previous?.value) {
			return [{ record, isNew: true }];
		}
		return dequal(getComparableValue(previous, current), getComparableValue(record, imported))
			? []
			: [{ record, isNew: false }];
	});
};
