export { CreateVenueScreen as default } from '@/features/venues/CreateVenueScreen';
