import { defineMessages } from '../defineMessages';

export const widgetsMessages = defineMessages({ en: {}, de: {} });
