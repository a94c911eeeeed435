import { defineMessages } from '../defineMessages';

export const onboardingMessages = defineMessages({ en: {}, de: {} });
