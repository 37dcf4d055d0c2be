import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export const sharing = {
  shareText: (message) => Share.share({ message }),
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
};
