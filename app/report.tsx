export { ReportScreen as default } from '../ui/reports/ReportScreen';
