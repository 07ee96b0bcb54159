export { MethodScreen as default } from '../../ui/about/MethodScreen';
