export { WorldScreen as default } from '../../ui/world/WorldScreen';
