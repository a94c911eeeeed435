export { PlaceDetailScreen as default } from '../../ui/alerts/PlaceDetailScreen';
