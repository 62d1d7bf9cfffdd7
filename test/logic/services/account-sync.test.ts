import { FIRST_SYNC_RETRY_DELAY_MS } from "@/services/account/account-sync";
import { launchServices } from "@/test/support/services/launch-services";

/** Returns the pulls that follow, once the retry delay has passed, a failed pull of notes. */
async function listRetriedPulls(status: number) {
  const { account, adapters, requests } = await launchServices();
  const stopFailing = requests.fail("GET /notes", status);
  await account.sync();
  await requests.waitUntilIdle();
  stopFailing();
  requests.log.length = 0;

  adapters.clock.advance(FIRST_SYNC_RETRY_DELAY_MS);
  await requests.waitUntilIdle();

  return requests.log.filter((entry) => /\/(notes|progress)/.test(entry));
}

it("repeats only the pull that failed", async () => {
  expect(await listRetriedPulls(503)).toEqual(["GET /notes"]);
});

it("does not repeat a pull that the server refused", async () => {
  expect(await listRetriedPulls(403)).toEqual([]);
});
