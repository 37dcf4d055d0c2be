import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { files } from "../../services/files";
import { sharing } from "../../services/sharing";
import { pickFileBytes } from "../../utils/pickFileBytes";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Directory: jest.fn((...segments) => ({
    uri: segments.join("/"),
    create: jest.fn(),
  })),
  Paths: { cache: "file:///cache" },
  File: Object.assign(jest.fn(), {
    downloadFileAsync: jest.fn(async (url, file) => file),
  }),
}));

function mockPickedFile(file) {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: "roster.csv", uri: "file:///cache/1.csv" }],
  });
  File.mockImplementation(() => ({ delete: jest.fn(), ...file }));
}

test("pickFileBytes returns the name and bytes of the picked file", async () => {
  const bytes = Uint8Array.of(65);
  mockPickedFile({ size: 1, bytes: async () => bytes });

  expect(await pickFileBytes(files)).toEqual({ name: "roster.csv", bytes });
});

test("pickFileBytes deletes the cached copy of the picked file", async () => {
  const deleteFile = jest.fn();
  mockPickedFile({
    size: 1,
    bytes: async () => Uint8Array.of(65),
    delete: deleteFile,
  });

  await pickFileBytes(files);

  expect(deleteFile).toHaveBeenCalled();
});

test("pickFileBytes returns null when the picker is canceled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFileBytes(files)).toBeNull();
});

test("pickFileBytes refuses a file over 10 MB", async () => {
  mockPickedFile({ size: 10 * 1024 * 1024 + 1 });

  await expect(pickFileBytes(files)).rejects.toMatchObject({
    code: "file_too_large",
  });
});

test("pickFileBytes reports a read failure as file_unreadable", async () => {
  mockPickedFile({ size: 1, bytes: () => Promise.reject(new Error("EACCES")) });

  await expect(pickFileBytes(files)).rejects.toMatchObject({
    code: "file_unreadable",
  });
});

test("downloadFile overwrites an earlier download in the cache directory", async () => {
  File.mockImplementation((directory, name) => ({
    uri: `${directory.uri}/${name}`,
  }));

  await files.downloadFile({
    url: "https://rostrum.example/file",
    fileName: "report.pdf",
  });

  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    "https://rostrum.example/file",
    { uri: "file:///cache/downloads/report.pdf" },
    { idempotent: true },
  );
});

test("shareFile passes the MIME type that Android uses to list apps", async () => {
  await sharing.shareFile({
    uri: "file:///cache/report.pdf",
    mimeType: "application/pdf",
  });

  expect(shareAsync).toHaveBeenCalledWith("file:///cache/report.pdf", {
    mimeType: "application/pdf",
  });
});
