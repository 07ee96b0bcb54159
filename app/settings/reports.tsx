export { MyReportsScreen as default } from '../../ui/reports/MyReportsScreen';
