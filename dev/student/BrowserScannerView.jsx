import { showToast, theme } from "@rostrum/ui";
import jsQR from "jsqr";
import { useEffect, useEffectEvent } from "react";
import { setSimulatedPermission } from "./simulatedPermission";

async function decodeImage(file) {
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext("2d");
  context.drawImage(bitmap, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)
    ?.data;
}

/** Stands in for the camera: it decodes a chosen or pasted image, and simulates the camera's failure states. */
export default function BrowserScannerView({ onScan, onError }) {
  async function scanFile(file) {
    if (!file?.type.startsWith("image/")) return;
    const text = await decodeImage(file);
    if (text === undefined) {
      showToast("The image has no QR code.", { tone: "info" });
    } else {
      onScan(text);
    }
  }

  const handlePaste = useEffectEvent((event) =>
    scanFile(event.clipboardData.files[0]),
  );

  useEffect(() => {
    const listener = (event) => handlePaste(event);
    document.addEventListener("paste", listener);
    return () => document.removeEventListener("paste", listener);
  }, []);

  function handleFileChange({ target }) {
    scanFile(target.files[0]);
    // Allows choosing the same file again.
    target.value = "";
  }

  function handleStateChange({ target }) {
    if (target.value === "failed") onError();
    else setSimulatedPermission(target.value);
  }

  return (
    <div style={toolbarStyle}>
      <label style={controlStyle}>
        Choose or paste a QR image
        <input
          type="file"
          accept="image/*"
          hidden
          onChange={handleFileChange}
        />
      </label>
      <select
        aria-label="Simulated camera state"
        onChange={handleStateChange}
        style={controlStyle}
      >
        {["granted", "denied", "blocked", "failed"].map((state) => (
          <option key={state}>{state}</option>
        ))}
      </select>
    </div>
  );
}

const toolbarStyle = {
  position: "absolute",
  inset: "0 0 auto",
  zIndex: 1,
  display: "flex",
  justifyContent: "space-between",
  padding: `0 ${theme.spacing.md}px`,
};

const controlStyle = {
  padding: `0 ${theme.spacing.xs}px`,
  border: "none",
  background: theme.colors.camera,
  color: theme.colors.accent,
  fontFamily: theme.fonts.regular,
  fontSize: theme.typography.small.fontSize,
  cursor: "pointer",
};
