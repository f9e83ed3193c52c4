export { RegisterScreen } from './RegisterScreen';
export { SignInScreen } from './SignInScreen';
