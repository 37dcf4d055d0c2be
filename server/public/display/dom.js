// Every string reaches the page as a text node, never as markup.

export function getElement(id) {
  return document.getElementById(id);
}

export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children.filter(Boolean));
  return element;
}

/** Skips unchanged text, which a screen reader would announce again. */
export function setTexts(textsById) {
  for (const [id, text] of Object.entries(textsById)) {
    const element = getElement(id);
    if (element.textContent !== text) element.textContent = text;
  }
}

export function showView(viewId) {
  for (const view of document.querySelectorAll(".view")) {
    view.hidden = view.id !== viewId;
  }
}

export function setQrImage(image, qrSvg) {
  const url = `data:image/svg+xml,${encodeURIComponent(qrSvg)}`;
  if (image.src !== url) image.src = url;
}
