import { screen } from '../../navigation/feature';

export const authScreens = {
  SignIn: screen({ path: 'sign-in', title: 'Sign in', needs: 'nothing', bare: true }),
  AuthFinish: screen<{ ticket?: string; error?: string }>({
    path: 'auth/finish',
    title: 'Signing in',
    needs: 'nothing',
    bare: true,
  }),
  Connect: screen({ path: 'connect', title: 'Connect Google' }),
};
