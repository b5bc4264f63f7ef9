import SignInScreen from './SignInScreen';

export default {
  screens: [{ name: 'SignIn', path: 'sign-in', component: SignInScreen, audience: 'visitor' }],
};
