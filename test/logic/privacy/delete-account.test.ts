import { deleteAccount } from "@/services/privacy/delete-account";
import { dropNextResponse } from "@/test/support/drop-response";
import {
  launchServices,
  type TestDevice,
} from "@/test/support/services/launch-services";

async function failToDelete({ account, services }: TestDevice) {
  await expect(deleteAccount(services.session, account)).rejects.toThrow();
}

async function hasAccountData({ adapters, requests, user }: TestDevice) {
  await requests.waitUntilIdle();
  const keys = await adapters.secureStorage.getItem("storageKeys");
  return keys?.includes(user.user.id);
}

it("removes the device's data when the response is lost", async () => {
  const device = await launchServices();
  dropNextResponse("DELETE /me");

  await failToDelete(device);
  await device.account.sync();

  expect(await hasAccountData(device)).toBe(false);
});

it("removes the device's data after a lost response and a force-quit", async () => {
  const device = await launchServices();
  dropNextResponse("DELETE /me");

  await failToDelete(device);
  await device.relaunch();

  expect(await hasAccountData(device)).toBe(false);
});

it("keeps the device's data when a revocation follows a request that never arrived", async () => {
  const device = await launchServices();
  const { account } = device;
  device.requests.abort("DELETE /me");
  await failToDelete(device);
  await account.sync();

  await account.api.POST("/auth/sign-out");
  await account.sync();

  expect(await hasAccountData(device)).toBe(true);
});

it("shows an expired session when the device was revoked before the request", async () => {
  const device = await launchServices();
  await device.account.api.POST("/auth/sign-out");

  await failToDelete(device);

  expect(device.sessionState.hasExpired).toBe(true);
});
