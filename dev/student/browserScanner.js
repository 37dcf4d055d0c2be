export const browserScanner = {};
