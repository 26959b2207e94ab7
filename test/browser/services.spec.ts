import { expect, type Page } from "@playwright/test";
import { basicAuth } from "hono/basic-auth";
import { FAKE_API_KEYS } from "../../dev/logins";
import { createManagerApp } from "../../dev/servers/manager/app";
import { startProxy } from "../support/proxy";
import { test } from "./fixtures";
import {
	expectText,
	fillFields,
	getButton,
	getField,
	getLink,
	getSheet,
	openTab,
	pressButton,
} from "./helpers";

const testService = async (page: Page, baseUrl: string, apiKey: string, type = "movies") => {
	await page.goto(`/services/new?type=${type}`);
	await fillFields(page, { "Base URL": baseUrl, "API key": apiKey });
	await pressButton(page, "Test");
};

test.describe("on a fresh install", () => {
	test.use({ connectedServices: { names: [] }, storeAccount: "free" });

	test("acceptance 1: Downloads shows the Add a service prompt", async ({ page }) => {
		await page.goto("/?fresh");
		await pressButton(page, "Look around first");
		await openTab(page, "Downloads");
		await expect(getButton(page, "Add a service")).toBeVisible();
	});

	for (const tabName of ["library", "calendar", "server"]) {
		test(`the ${tabName} tab shows the Add a service prompt`, async ({ page }) => {
			await page.goto(`/${tabName}`);
			await expect(getButton(page, "Add a service")).toBeVisible();
		});
	}

	test("acceptance 2: a valid URL and key show the version and the online status", async ({
		page,
		stack,
	}) => {
		await testService(page, ` ${stack.radarr.url.toUpperCase()}/ `, `${FAKE_API_KEYS.radarr} `);
		await expect(page.getByRole("status")).toHaveText(/Online.*Radarr 6\.0\.4/);
		await pressButton(page, "Save");
		await expect(page).toHaveURL("/discover");
		await page.goto("/services");
		await expect(getButton(page, /^Radarr.*6\.0\.4.*Online.*Last checked/)).toBeVisible();
	});

	test("acceptance 3: a wrong key shows Authentication failed and the authError status", async ({
		page,
		stack,
	}) => {
		await testService(page, stack.radarr.url, "wrong");
		await expect(page.getByRole("status")).toHaveText(/Auth error.*Authentication failed/);
	});

	test("invalid input is explained at its field, kept and not sent", async ({ page, stack }) => {
		const host = new URL(stack.radarr.url).host;
		await testService(page, host, "");
		await expect(page.getByRole("alert")).toHaveText([
			"Start the address with http:// or https://.",
			"Enter the API key.",
		]);
		await expect(getField(page, "Base URL")).toHaveValue(host);
		expect(stack.radarr.requests).toEqual([]);
	});

	test("Sonarr's address in a Radarr form is named as Sonarr", async ({ page, stack }) => {
		await testService(page, stack.sonarr.url, FAKE_API_KEYS.sonarr);
		await expectText(page, "This is Sonarr");
	});

	test("a Basic proxy asks for a user and password, and then connects", async ({ page, stack }) => {
		const proxy = await startProxy(
			createManagerApp(stack.radarr.state),
			basicAuth({ username: "owner", password: "p/a@s:ß#" }),
		);
		await testService(page, proxy.url, FAKE_API_KEYS.radarr);
		await expectText(page, "asks for a user and password");
		await pressButton(page, /^Advanced/);
		await fillFields(page, { "Proxy user": "owner", "Proxy password": "p/a@s:ß#" });
		await pressButton(page, "Test");
		await expectText(page, "Radarr 6.0.4");
		await proxy.close();
	});

	test("Unraid is saved without a key, and the Server tab asks for one", async ({
		page,
		stack,
	}) => {
		await page.goto("/server");
		await pressButton(page, "Add a service");
		await fillFields(page, { "Base URL": stack.unraid.url });
		await pressButton(page, "Save");
		await expectText(page, "Unraid needs an API key");
	});

	test("the main job works: connect, search, unlock, add, see the download and pause it", async ({
		page,
		stack,
	}) => {
		await page.goto("/");
		await pressButton(page, "Add a service");
		await fillFields(page, { "Base URL": stack.radarr.url, "API key": FAKE_API_KEYS.radarr });
		await pressButton(page, "Save");
		await page.getByRole("searchbox").fill("matrix");
		await getLink(page, "The Matrix").click();
		await pressButton(page, "Add");
		await pressButton(page, "Buy once");
		await pressButton(page, "Add");
		await pressButton(getSheet(page), "Add");
		await expectText(page, "Added to Radarr");
		await pressButton(page, "Back");
		await pressButton(page, "Settings");
		await pressButton(page, /^Services/);
		await pressButton(page, "Add a service");
		await openTab(page, "SABnzbd");
		await fillFields(page, { "Base URL": stack.sabnzbd.url, "API key": FAKE_API_KEYS.sabnzbd });
		await pressButton(page, "Save");
		await expect(getButton(page, /^SABnzbd.*Online/)).toBeVisible();
		await page.goto("/downloads");
		await pressButton(page, /^The Matrix.*Downloading/);
		await pressButton(getSheet(page), "Pause");
		await expect
			.poll(() => stack.sabnzbd.state.jobs[0])
			.toMatchObject({ name: expect.stringContaining("The.Matrix"), isPaused: true });
	});
});

test("dragging reorders services, and the order survives a relaunch", async ({ page }) => {
	await page.goto("/services");
	await getButton(page, "Reorder Radarr").hover();
	const handle = await getButton(page, "Reorder Radarr").boundingBox();
	await page.mouse.down();
	// The list starts a drag only after the press has registered.
	await page.waitForTimeout(300);
	await page.mouse.move((handle?.x ?? 0) + 20, (handle?.y ?? 0) + 150, { steps: 20 });
	await page.mouse.up();
	await expect(getButton(page, /^Reorder/).first()).toHaveAccessibleName("Reorder Sonarr");
	await page.reload();
	await expect(getButton(page, /^Reorder/).first()).toHaveAccessibleName("Reorder Sonarr");
});

test.describe("editing a service", () => {
	test.beforeEach(async ({ page }) => {
		await page.goto("/services");
		await pressButton(page, /^Radarr/);
	});

	test("deleting it asks first and removes its key", async ({ page }) => {
		await pressButton(page, "Delete service");
		await pressButton(getSheet(page), "Delete");
		await expect(getButton(page, /^Reorder/)).toHaveCount(3);
		expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
			FAKE_API_KEYS.radarr,
		);
	});

	test("leaving with unsaved text asks first", async ({ page }) => {
		await fillFields(page, { Name: "Films" });
		await pressButton(page, "Back");
		await pressButton(getSheet(page), "Cancel");
		await expect(getField(page, "Name")).toHaveValue("Films");
	});

	test("its saved key goes to a new address only after a confirmation", async ({ page, stack }) => {
		await fillFields(page, { "Base URL": stack.radarr4k.url });
		await pressButton(page, "Test");
		await expectText(page, "Use the saved key at a new address?");
		expect(stack.radarr4k.requests).toEqual([]);
		await pressButton(page, "Use this address");
		await expectText(page, "Authentication failed");
	});
});
