import BlockedProfilesScreen from "../../screens/community/BlockedProfilesScreen";
import PostScreen from "../../screens/community/PostScreen";
import ProfileEditorScreen from "../../screens/community/ProfileEditorScreen";
import ProfileListScreen from "../../screens/community/ProfileListScreen";
import ProfileScreen from "../../screens/community/ProfileScreen";

export const communityScreens = {
  Post: PostScreen,
  Profile: ProfileScreen,
  ProfileEditor: ProfileEditorScreen,
  ProfileList: ProfileListScreen,
  BlockedProfiles: BlockedProfilesScreen,
};
