export { VenuePickerScreen as default } from '@/features/venues/VenuePickerScreen';
