export { DataSourcesScreen as default } from '../ui/settings/DataSourcesScreen';
