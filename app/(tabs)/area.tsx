export { AreaScreen as default } from '../../ui/area/AreaScreen';
