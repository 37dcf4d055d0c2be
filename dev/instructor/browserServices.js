import { showToast } from "@rostrum/ui";
import { createSharedBrowserServices } from "../browser/sharedBrowserServices";
import BrowserDatePicker from "./BrowserDatePicker";
import "./browser.css";

const fileNamesByUri = new Map();

function pickFile() {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({
        name: file.name,
        size: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      });
    };
    input.click();
  });
}

async function downloadFile({ url, fileName, headers, onProgress }) {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`Download failed with status ${response.status}.`);
  }
  const blob = await response.blob();
  onProgress?.({ bytesWritten: blob.size, totalBytes: blob.size });
  const uri = URL.createObjectURL(blob);
  fileNamesByUri.set(uri, fileName);
  return uri;
}

function deleteDownloads() {
  for (const uri of fileNamesByUri.keys()) URL.revokeObjectURL(uri);
  fileNamesByUri.clear();
}

async function shareFile({ uri }) {
  const link = document.createElement("a");
  link.href = uri;
  link.download = fileNamesByUri.get(uri);
  link.click();
}

async function shareText(message) {
  showToast(`Shared: ${message}`, { tone: "info" });
}

export function createBrowserServices() {
  return {
    ...createSharedBrowserServices(),
    DatePicker: BrowserDatePicker,
    files: { pickFile, downloadFile, deleteDownloads },
    sharing: { shareFile, shareText },
  };
}
