export { JoinScreen as Join, NewPasswordScreen as NewPassword } from './JoinScreen';
export { SignInScreen as SignIn } from './SignInScreen';
export { SignUpScreen as SignUp } from './SignUpScreen';
