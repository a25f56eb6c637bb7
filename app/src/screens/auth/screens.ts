export { JoinScreen as Join } from './JoinScreen';
export { SignInScreen as SignIn } from './SignInScreen';
export { SignUpScreen as SignUp } from './SignUpScreen';
