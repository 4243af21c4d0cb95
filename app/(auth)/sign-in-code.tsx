export { CodeScreen as default } from '../../components/account/CodeScreen';
