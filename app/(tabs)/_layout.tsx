export { TabLayout as default } from '../../ui/navigation/TabLayout';
