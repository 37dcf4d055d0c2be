import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { theme } from "@rostrum/ui";
import { useAccountSync } from "../hooks/useAccount";
import { useSignedInAccount } from "../hooks/useSignedInAccount";
import { overrideStackRouter } from "./overrideStackRouter";
import { authScreens } from "./screens";

const Stack = createNativeStackNavigator();

const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: theme.colors.brand,
    background: theme.colors.background,
  },
};

/**
 * Shows the auth stack, or `screens` (components by route name; the first is the initial route) once signed in.
 * `children` mount beside the signed-in stack, where they can use `useNavigation`.
 */
export default function RootNavigator({ screens, children }) {
  const isSignedIn = Boolean(useSignedInAccount());
  useAccountSync();

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        UNSTABLE_router={overrideStackRouter}
        screenOptions={{ headerShown: false }}
      >
        {Object.entries(isSignedIn ? screens : authScreens).map(
          ([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ),
        )}
      </Stack.Navigator>
      {isSignedIn && children}
    </NavigationContainer>
  );
}
