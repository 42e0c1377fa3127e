export { JoinVenueScreen as default } from '@/features/venues/JoinVenueScreen';
