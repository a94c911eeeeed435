export { RuleEditorScreen as default } from '../ui/alerts/RuleEditorScreen';
