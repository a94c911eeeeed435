import { defineMessages } from '../defineMessages';

export const radarMessages = defineMessages({ en: {}, de: {} });
