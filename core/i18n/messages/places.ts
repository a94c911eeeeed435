import { defineMessages } from '../defineMessages';

export const placesMessages = defineMessages({ en: {}, de: {} });
