export { ProScreen as default } from '../components/pro/ProScreen';
