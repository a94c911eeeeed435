import { defineMessages } from '../defineMessages';

export const locationMessages = defineMessages({ en: {}, de: {} });
