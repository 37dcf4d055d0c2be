import ChangePasswordScreen from "../screens/ChangePasswordScreen";
import DeleteAccountScreen from "../screens/DeleteAccountScreen";
import EditNameScreen from "../screens/EditNameScreen";
import ResetCodeScreen from "../screens/ResetCodeScreen";
import ResetEmailScreen from "../screens/ResetEmailScreen";
import ResetPasswordScreen from "../screens/ResetPasswordScreen";
import SignInScreen from "../screens/SignInScreen";
import SignUpScreen from "../screens/SignUpScreen";

export const authScreens = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ResetEmail: ResetEmailScreen,
  ResetCode: ResetCodeScreen,
  ResetPassword: ResetPasswordScreen,
};

/** The screens that `AccountSettings` opens; each app adds them to its signed-in stack. */
export const settingsScreens = {
  EditName: EditNameScreen,
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
};
