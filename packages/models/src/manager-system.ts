export type HealthCheck = { message: string; isError: boolean; wikiUrl: string | null };

export type ManagerBackup = {
	id: number;
	name: string;
	isManual: boolean;
	sizeBytes: number | null;
	createdAt: number;
};
