import { deleteAccount } from "@/services/privacy/delete-account";
import { dropNextResponse } from "@/test/support/drop-response";
import { launchServices } from "@/test/support/services/launch-services";

async function launchWithStorageSpy() {
  const device = await launchServices();
  const deleteStorage = jest.spyOn(device.adapters.storage, "deleteEncrypted");
  return { device, deleteStorage };
}

it("removes the device's data when the response to a deletion request is lost", async () => {
  const { device, deleteStorage } = await launchWithStorageSpy();
  const { account, services } = device;
  const deletedStorageId = new Promise((resolve) =>
    deleteStorage.mockImplementation(resolve),
  );
  dropNextResponse("DELETE /me");

  await expect(deleteAccount(services.session, account)).rejects.toThrow();
  await account.sync();

  expect(await deletedStorageId).toContain(account.userId);
});

it("keeps the device's data when a deletion request does not reach the server", async () => {
  const { device, deleteStorage } = await launchWithStorageSpy();
  const { account, services } = device;
  device.requests.abort("DELETE /me");

  await expect(deleteAccount(services.session, account)).rejects.toThrow();
  await account.sync();

  expect(deleteStorage).not.toHaveBeenCalled();
});
