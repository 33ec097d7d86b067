import { useSession } from "../features/session";
import { SignInScreen } from "../screens/account/SignInScreen";
import { createRoleNavigator } from "./createRoleNavigator";

const NAVIGATORS = {
  trainee: createRoleNavigator("trainee"),
  supervisor: createRoleNavigator("supervisor"),
  admin: createRoleNavigator("admin"),
};

/** Sign-in leaves the URL alone, so a link still opens its page afterwards. */
export function RootNavigator() {
  const user = useSession((session) => session.user);
  const blockId = useSession((session) => session.blockId);
  if (!user) return <SignInScreen />;
  const Navigator = NAVIGATORS[user.role];
  // Another person or block starts with fresh screens.
  return <Navigator key={`${user.id}/${blockId}`} />;
}
