export { settingsScreens as accountScreens } from "@rostrum/account";
