export { CreditsScreen as default } from '../components/profile/CreditsScreen';
