import { format } from "node:util";

// Real network responses arrive between Testing Library's calls, outside `act`.
const ACT_WARNING_PATTERN = /not wrapped in act|not configured to support act/;

let messages;

beforeEach(() => {
  messages = [];
  jest
    .spyOn(console, "error")
    .mockImplementation((...values) => messages.push(format(...values)));
});

afterEach(() => {
  expect(
    messages.filter((message) => !ACT_WARNING_PATTERN.test(message)),
  ).toEqual([]);
});
