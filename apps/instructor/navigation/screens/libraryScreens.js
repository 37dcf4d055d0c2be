export const libraryScreens = {};
