import app from "./en/app.json";
import checkIn from "./en/checkIn.json";
import classes from "./en/classes.json";
import runs from "./en/runs.json";

export const locales = { app, checkIn, classes, runs };
