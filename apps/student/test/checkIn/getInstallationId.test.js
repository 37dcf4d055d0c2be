import { getInstallationId } from "../../utils/getInstallationId";

function createStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
  };
}

test("getInstallationId returns the stored ID on the second call", async () => {
  const storage = createStorage();

  expect(await getInstallationId(storage)).toBe(
    await getInstallationId(storage),
  );
});

test("getInstallationId differs between installations", async () => {
  expect(await getInstallationId(createStorage())).not.toBe(
    await getInstallationId(createStorage()),
  );
});

test("getInstallationId returns undefined when the storage fails", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  const storage = {
    getItem: () => Promise.reject(new Error("The keychain is locked.")),
  };

  expect(await getInstallationId(storage)).toBeUndefined();
});
