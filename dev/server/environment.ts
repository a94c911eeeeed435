/** For a server whose providers and relay are fakes: reserved addresses, and no effective limits. */
export const DEV_ENVIRONMENT = {
  CONTACT_URL: 'https://contact.invalid',
  PUSH_RELAY_URL: 'https://relay.invalid',
  MET_NORWAY_URL: 'https://met-norway.invalid',
  BRIGHT_SKY_URL: 'https://bright-sky.invalid',
  MET_NORWAY_REQUESTS_PER_SECOND: '10000',
  BRIGHT_SKY_REQUESTS_PER_SECOND: '10000',
  CLIENT_REQUESTS_PER_MINUTE: '1000000',
};
