export { BadgesScreen as default } from '../components/achievements/BadgesScreen';
