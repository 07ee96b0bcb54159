export { DayIntervalsSheet as default } from '../../ui/week/DayIntervalsSheet';
