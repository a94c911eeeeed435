import { defineMessages } from '../defineMessages';

export const alertsMessages = defineMessages({ en: {}, de: {} });
