import { renderHook } from "@testing-library/react-native";
import { useCreateOrUpdate } from "../hooks/useCreateOrUpdate";

test("a retried create stores the newer input", async () => {
  const createResource = jest
    .fn()
    .mockRejectedValueOnce(new Error("Timeout."))
    .mockResolvedValue({ id: "stored", name: "old" });
  const updateResource = async (id, body) => ({ id, ...body });
  const { result } = await renderHook(() =>
    useCreateOrUpdate(undefined, { createResource, updateResource }),
  );
  await expect(result.current({ name: "old" })).rejects.toThrow();

  expect(await result.current({ name: "new" })).toEqual({
    id: "stored",
    name: "new",
  });
});
