import { expect } from "@playwright/test";
import { FAKE_API_KEYS } from "../../dev/logins";
import { holdRequests, isWriteRequest, listWrites, overrideResponse } from "../support/requests";
import { test } from "./fixtures";
import { expectText, getButton, getGroup, openTab, pressButton, selectOption } from "./helpers";

for (const apiVersion of ["4.25.3", "4.37.2"]) {
	test(`acceptance 9: a stopped container lists as exited on API ${apiVersion}`, async ({
		page,
		stack,
	}) => {
		stack.unraid.state.apiVersion = apiVersion;
		await page.goto("/server?view=containers");
		await pressButton(page, /^jellyfin.*Running/);
		await pressButton(page, "Stop");
		await pressButton(page.getByRole("dialog", { name: "Stop jellyfin?" }), "Stop");
		await expect(getButton(page, /^jellyfin/)).toHaveText(/Exited$/);
		expect(stack.unraid.state.containers[4].state).toBe("EXITED");
	});
}

test("an offline Radarr is brought back by starting its container", async ({ page, stack }) => {
	stack.unraid.state.containers[0].state = "EXITED";
	stack.radarr.faults.isDown = true;
	await page.goto("/server");
	await expectText(page, "Its container radarr is stopped.");
	await pressButton(page, "Start");
	await expect(page.getByText("Radarr is offline")).toHaveCount(0, { timeout: 30_000 });
	await expectText(page, "1 download is stuck");
});

test("a healthy installation gets one calm line", async ({ page, stack }) => {
	stack.unraid.state.disks[2].fsUsed = 0;
	stack.radarr.state.downloads = [];
	await page.goto("/server");
	await expect(page.getByRole("status")).toHaveText(["Everything is running smoothly."]);
});

test("a stuck download leads to the queue", async ({ page }) => {
	await page.goto("/server");
	await pressButton(page, "Review");
	await expect(getButton(page, /^Velvet Static.*Stuck/)).toBeVisible();
});

test("a sleeping disk without a file system shows its size and Standby, and no bar", async ({
	page,
	stack,
}) => {
	Object.assign(stack.unraid.state.parities[0], { temp: null, size: "17578328012" });
	await page.goto("/server");
	await expect(getGroup(page, "parity")).toHaveText("parity18 TBStandby");
	await expect(getGroup(page, "parity").getByRole("progressbar")).toHaveCount(0);
});

test("a rejected field fails only its own panel", async ({ page, stack }) => {
	overrideResponse(
		stack.unraid,
		({ body }) => body.includes("query Shares"),
		{ errors: [{ message: 'Cannot query field "free" on type "Share".' }] },
		400,
	);
	await page.goto("/server");
	await expectText(getGroup(page, "Shares"), "Cannot query field");
	await expectText(page, "41.2 TB of 60 TB");
	await expect(page.getByRole("status")).toHaveCount(1);
});

for (const [setting, disabledView, otherView, otherText] of [
	["isDockerEnabled", "containers", "VMs", "Windows 11"],
	["areVmsEnabled", "vms", "Containers", "jellyfin"],
]) {
	test(`with ${disabledView} switched off, only that view says so`, async ({ page, stack }) => {
		Object.assign(stack.unraid.state, { [setting]: false });
		await page.goto(`/server?view=${disabledView}`);
		await expectText(page, "This is switched off on Tower");
		await openTab(page, otherView);
		await expectText(page, otherText);
	});
}

test("a container is busy until the server confirms", async ({ page, stack }) => {
	const releaseMutation = holdRequests(stack.unraid, isWriteRequest);
	await page.goto("/server?view=containers");
	await pressButton(page, /^handbrake/);
	await pressButton(page, "Start");
	await expect(getButton(page, /^handbrake/).getByRole("progressbar")).toBeVisible();
	releaseMutation();
	await expect(getButton(page, /^handbrake/)).toHaveText(/Running$/);
});

test("containers are filtered and searched, and show their logs", async ({ page }) => {
	await page.goto("/server?view=containers");
	await expectText(page, "Update available");
	await selectOption(page, "Filter", "Updates");
	await page.getByRole("searchbox").fill("PAPER");
	await expectText(page, "1 container");
	await pressButton(page, /^paperless/);
	await pressButton(page, "Logs");
	await expectText(page, "Health check passed");
});

test("stopping a VM warns that its power is cut", async ({ page, stack }) => {
	await page.goto("/server?view=vms");
	await pressButton(page, /^Debian build box/);
	await pressButton(page, "Stop");
	await expectText(page, "cuts its power after about ten seconds");
	await pressButton(page, "Stop");
	await expect(getButton(page, /^Debian build box/)).toHaveText(/Stopped$/);
	expect(stack.unraid.state.vms[1].state).toBe("SHUTOFF");
});

test("a read-only key is told which permission it lacks", async ({ page, stack }) => {
	stack.unraid.state.isKeyReadOnly = true;
	await page.goto("/server?view=vms");
	await pressButton(page, /^Windows 11/);
	await pressButton(page, "Start");
	await expectText(page, "lacks the permission VMS: UPDATE_ANY");
});

test.describe("backups", () => {
	test.beforeEach(({ page }) => page.goto("/server?view=backups"));

	test("the flash restore gives the steps after two confirmations and changes nothing", async ({
		page,
		stack,
	}) => {
		await expectText(page, "Samsung Flash Drive FIT");
		await pressButton(page, /^Restore flash backup/);
		await pressButton(page, "Continue");
		await pressButton(page, "Show the steps");
		await expectText(page, "USB Flash Creator");
		expect(listWrites(stack.unraid)).toEqual([]);
	});

	test("a new Radarr backup is listed", async ({ page }) => {
		await pressButton(getGroup(page, "Radarr"), "Back up now");
		await expectText(getGroup(page, "Radarr"), "Manual");
	});

	for (const [apiKey, expectedMessage] of [
		[FAKE_API_KEYS.radarr, "is back online"],
		["earlier-key", "the backup changed its API key"],
	]) {
		test(`a restored Radarr says "${expectedMessage}"`, async ({ page, stack }) => {
			stack.radarr.state.backups[2].apiKey = apiKey;
			await getButton(getGroup(page, "Radarr"), "Restore").first().click();
			await pressButton(page, "Continue");
			await pressButton(page, "Restore and restart");
			await expectText(page, expectedMessage);
		});
	}
});
