export { VenueSettingsScreen as default } from '@/features/settings/VenueSettingsScreen';
