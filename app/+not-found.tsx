export { NotFoundScreen as default } from '../ui/failures/NotFoundScreen';
