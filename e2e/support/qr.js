import jsQR from "jsqr";
import { PNG } from "pngjs";
import { expect } from "./fixtures.js";

/** Waits until a screenshot of `page` contains a QR code, and resolves with `{ image, qrPayload }`. */
export async function captureQr(page) {
  let capture;
  await expect(async () => {
    const image = await page.screenshot();
    const { data, width, height } = PNG.sync.read(image);
    capture = {
      image,
      qrPayload: jsQR(new Uint8ClampedArray(data), width, height)?.data,
    };
    expect(capture.qrPayload, "the screenshot's QR payload").toBeTruthy();
  }).toPass({ timeout: 15_000 });
  return capture;
}

/** Shows a result of `captureQr` to the scanner of `studentPage`, which must be on the Scan tab. */
export function scanQr(studentPage, { image }) {
  return studentPage
    .getByLabel("Choose or paste a QR image")
    .setInputFiles({ name: "qr.png", mimeType: "image/png", buffer: image });
}
