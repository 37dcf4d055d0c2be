import { sharedServices } from "@rostrum/account";
import { scanner } from "./scanner";

export const nativeServices = { ...sharedServices, scanner };
