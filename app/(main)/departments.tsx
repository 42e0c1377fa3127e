export { DepartmentsScreen as default } from '@/features/venues/DepartmentsScreen';
