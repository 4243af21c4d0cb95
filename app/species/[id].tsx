export { SpeciesScreen as default } from '../../components/species/SpeciesScreen';
