import { renderHook } from "@testing-library/react-native";
import { useIdempotentCreate } from "../hooks/useIdempotentCreate";

/** Sends the same input twice and resolves with the two IDs. */
async function sendInputTwice(sendRequest) {
  const { result } = await renderHook(() => useIdempotentCreate(sendRequest));
  await Promise.allSettled([result.current("input")]);
  await result.current("input");
  return sendRequest.mock.calls.map(([, id]) => id);
}

test("a retry after a failure reuses the ID", async () => {
  const [firstId, secondId] = await sendInputTwice(
    jest.fn().mockRejectedValueOnce(new Error("Network error.")),
  );

  expect(secondId).toBe(firstId);
});

test("a create after a success gets a new ID", async () => {
  const [firstId, secondId] = await sendInputTwice(jest.fn());

  expect(secondId).not.toBe(firstId);
});
