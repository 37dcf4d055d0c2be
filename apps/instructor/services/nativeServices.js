import { sharedServices } from "@rostrum/account";
import { billing } from "./billing";
import DatePicker from "./DatePicker";
import { files } from "./files";
import { sharing } from "./sharing";

export const nativeServices = {
  ...sharedServices,
  billing,
  DatePicker,
  files,
  sharing,
};
