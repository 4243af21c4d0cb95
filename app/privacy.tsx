export { PrivacyScreen as default } from '../components/profile/PrivacyScreen';
