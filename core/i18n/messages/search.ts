import { defineMessages } from '../defineMessages';

export const searchMessages = defineMessages({ en: {}, de: {} });
