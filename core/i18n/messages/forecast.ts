import { defineMessages } from '../defineMessages';

export const forecastMessages = defineMessages({ en: {}, de: {} });
