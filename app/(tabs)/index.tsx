export { HomeScreen as default } from '../../ui/forecast/HomeScreen';
