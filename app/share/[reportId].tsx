export { ShareScreen as default } from '../../ui/share/ShareScreen';
