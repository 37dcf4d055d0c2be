import Mail from "lucide-react-native/icons/mail";
import TextField from "./TextField";

export default function EmailField(fieldProps) {
  return (
    <TextField
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
