import { migrateTestDatabase } from "./environment";

const OPTIONAL_SUITES = {
	DATABASE_URL: "PostgreSQL",
	SABNZBD_URL: "real SABnzbd",
	REPLIES_DIRECTORY: "recorded reply and schema",
};

export default () => {
	const requiredVariables = process.env.REQUIRED_TEST_VARIABLES?.split(" ") ?? [];
	for (const [variable, suiteName] of Object.entries(OPTIONAL_SUITES).filter(
		([name]) => !process.env[name],
	)) {
		if (requiredVariables.includes(variable)) {
			throw new Error(`${variable} is required but is not set`);
		}
		console.log(`Skipping the ${suiteName} tests: ${variable} is not set.`);
	}
	migrateTestDatabase();
};
