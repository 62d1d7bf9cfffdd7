import { test as base, expect, type Page } from "@playwright/test";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createServer, request as sendRequest } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import sirv from "sirv";

import { SERVER_DIRECTORY } from "@/scripts/paths";
import { WEB_DIRECTORY } from "@/test/support/browser/web-export";
import { waitUntilPlaying } from "@/test/support/player/browser";
import { ProductionServer } from "@/test/support/server/production-server";

const ADMINISTRATOR_EMAIL = "admin@university.example";
const STUDENT_EMAIL = "layla@university.example";
const CATALOGUE_PATH = path.join(
  SERVER_DIRECTORY,
  "tests/backoffice/catalogue.csv",
);
const VIDEO_PATH = path.join(
  SERVER_DIRECTORY,
  "dev/demo/lectures/review/renditions/sd.mp4",
);
const ENCODING_TIMEOUT_MS = 120_000;

interface Fixtures {
  server: ProductionServer;
  adminPage: Page;
  /** Serves the app and relays the API on one origin: the production entry has no CORS. */
  appUrl: string;
}

const test = base.extend<Fixtures>({
  async server({}, use, testInfo) {
    const server = new ProductionServer(testInfo.outputPath());
    try {
      await server.start();
      await use(server);
    } finally {
      await server.stop();
    }
  },

  async adminPage({ browser }, use) {
    const viewport = { width: 1280, height: 800 };
    const page = await browser.newPage({ viewport, isMobile: false });
    await use(page);
    await page.close();
  },

  async appUrl({ server }, use) {
    const serveFile = sirv(WEB_DIRECTORY);
    const listener = createServer((request, response) =>
      serveFile(request, response, () => {
        const { method, headers, url } = request;
        const upstream = sendRequest(
          `${server.url}${url}`,
          { method, headers },
          (reply) => {
            response.writeHead(reply.statusCode!, reply.headers);
            reply.pipe(response);
          },
        );
        request.pipe(upstream).on("error", () => response.destroy());
        response.on("close", () => upstream.destroy());
      }),
    );
    await once(listener.listen(0, "127.0.0.1"), "listening");
    await use(`http://127.0.0.1:${(listener.address() as AddressInfo).port}`);
    listener.close().closeAllConnections();
  },
});

async function signIn(page: Page, server: ProductionServer, email: string) {
  await page.getByLabel("E-mail").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByLabel("Sign-in code")).toBeFocused();
  await page.keyboard.type(await server.readSignInCode(email));
}

/** Makes the next video upload lose its connection after half of the file. */
async function interruptNextUpload(page: Page) {
  const video = readFileSync(VIDEO_PATH);
  await page.route(
    "**/lecture/video/*",
    async (route) => {
      const url = route.request().url();
      const [cookie] = (await page.context().cookies()).filter(
        ({ name }) => name === "mudarraj_admin",
      );
      const headers = {
        cookie: `${cookie.name}=${cookie.value}`,
        origin: new URL(url).origin,
      };
      const upload = sendRequest(url, { method: "PUT", headers });
      upload.write(video.subarray(0, video.length / 2));
      const offsetUrl = url.replace("/video/", "/video-offset/");
      await expect
        .poll(async () => (await fetch(offsetUrl, { headers })).json())
        .not.toEqual({ offset: 0 });
      await once(upload.destroy(), "error");
      await route.abort();
    },
    { times: 1 },
  );
}

test("from an empty database, an administrator publishes a course that a student buys and plays", async ({
  server,
  adminPage: admin,
  appUrl,
  page,
}) => {
  test.slow();

  await test.step("create the administrator and sign in", async () => {
    await server.runCommand("create-administrator", ADMINISTRATOR_EMAIL);
    await admin.goto(`${server.url}/admin`);
    await signIn(admin, server, ADMINISTRATOR_EMAIL);
    await admin.getByRole("button", { name: "Sign in" }).click();
  });

  await test.step("check and import the catalogue", async () => {
    await admin.getByRole("link", { name: "Import the catalogue" }).click();
    await admin.waitForURL("**/import");
    await admin.getByLabel("XLSX or CSV").setInputFiles(CATALOGUE_PATH);
    await admin.getByRole("button", { name: "Check file" }).click();
    await expect(admin.getByText("The file is ready to import")).toBeVisible();
    await admin.getByRole("button", { name: "Import" }).click();
    await expect(admin.getByText("The catalogue was imported")).toBeVisible();
  });

  await test.step("upload a video, continuing after an interruption", async () => {
    await admin
      .getByRole("table")
      .getByRole("link", { name: "Lectures" })
      .click();
    await admin.getByRole("link", { name: "Water and buffers" }).click();
    await admin.waitForURL("**/lecture/details/*");
    await interruptNextUpload(admin);
    await admin.getByLabel("Upload video").setInputFiles(VIDEO_PATH);
    await expect(admin.getByText("The upload stopped")).toBeVisible();
    const continuation = admin.waitForRequest(/offset=[1-9]/);
    await admin.getByLabel("Upload video").setInputFiles(VIDEO_PATH);
    await continuation;
    await expect(admin.getByText("Ready", { exact: true })).toBeVisible({
      timeout: ENCODING_TIMEOUT_MS,
    });
  });

  await test.step("publish the course", async () => {
    await admin.getByRole("link", { name: "Biochemistry" }).first().click();
    await admin.getByRole("button", { name: "Publish" }).click();
    await expect(admin.getByText("The course is published")).toBeVisible();
  });

  const voucherCode = await test.step("issue a voucher", async () => {
    await admin.getByRole("link", { name: "Vouchers" }).click();
    await admin.getByRole("link", { name: "Issue vouchers" }).click();
    await admin.getByLabel("Amount").fill("20");
    await admin.getByRole("button", { name: "Issue vouchers" }).click();
    return admin.getByLabel("Voucher codes").inputValue();
  });

  await test.step("sign in to the app as a new student", async () => {
    await page.addInitScript(() =>
      localStorage.setItem("mudarraj.apiBaseUrl", location.origin),
    );
    await page.goto(appUrl);
    await page.getByRole("radio", { name: "English" }).click();
    await page.getByRole("button", { name: "Continue" }).click();
    await signIn(page, server, STUDENT_EMAIL);
    await page.getByLabel("Your name").fill("Layla Nasser");
    await page.getByRole("button", { name: "Continue" }).click();
  });

  await test.step("pay with the voucher and play the lecture", async () => {
    await page.getByRole("button", { name: "Browse courses" }).click();
    await page.getByRole("searchbox").fill("MED102");
    await page.getByRole("button", { name: /Biochemistry/ }).click();
    await page.getByRole("button", { name: /^Buy/ }).click();
    await page.getByLabel("Voucher code").fill(voucherCode);
    await page.getByRole("button", { name: /^Pay / }).click();
    await expect(page.getByText("Payment successful")).toBeVisible();
    await page.getByRole("button", { name: "Done" }).click();
    await page.getByRole("button", { name: /^Lecture 1,/ }).click();
    await waitUntilPlaying(page, 1);
  });
});
