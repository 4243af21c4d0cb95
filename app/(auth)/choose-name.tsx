export { ChooseNameScreen as default } from '../../components/account/ChooseNameScreen';
