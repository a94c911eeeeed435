export { ForecastLinkScreen as default } from '../../ui/forecast/ForecastLinkScreen';
