export const classScreens = {};
