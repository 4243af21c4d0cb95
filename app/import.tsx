export { ImportScreen as default } from '../components/transfer/ImportScreen';
