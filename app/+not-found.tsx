export { UnknownLinkScreen as default } from '../ui/shell/UnknownLinkScreen';
