export { SignInScreen as default } from '../../components/account/SignInScreen';
