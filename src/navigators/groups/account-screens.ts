import { SignInScreen } from '../../screens/account/SignInScreen.tsx';

export const accountScreens = { SignIn: SignInScreen };
