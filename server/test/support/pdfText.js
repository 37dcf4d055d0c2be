import { extractText, getDocumentProxy } from "unpdf";

/** Resolves with the text of each page. */
export async function extractPageTexts(pdfBytes) {
  const { text } = await extractText(new Uint8Array(pdfBytes));
  return text;
}

/** Resolves with the position of each drawn piece of text, in points. */
export async function extractTextBoxes(pdfBytes) {
  const document = await getDocumentProxy(new Uint8Array(pdfBytes));
  const boxes = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const page = await document.getPage(pageNumber);
    const { items } = await page.getTextContent();
    for (const { str: text, width, height, transform } of items) {
      const [left, bottom] = transform.slice(4);
      if (text.trim() !== "") {
        boxes.push({
          pageNumber,
          text,
          left,
          right: left + width,
          bottom,
          top: bottom + height,
        });
      }
    }
  }
  return boxes;
}
