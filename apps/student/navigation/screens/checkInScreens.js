export const checkInScreens = {};
