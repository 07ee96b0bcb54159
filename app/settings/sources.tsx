export { SourcesScreen as default } from '../../ui/about/SourcesScreen';
