/** A few German postal codes, at the approximate centres of their areas. */
export const POSTAL_AREAS = [
  { postalCode: '01067', placeName: 'Dresden', adminName1: 'Sachsen', lat: 51.0575, lng: 13.7173 },
  { postalCode: '04109', placeName: 'Leipzig', adminName1: 'Sachsen', lat: 51.3396, lng: 12.3713 },
  { postalCode: '10115', placeName: 'Berlin', adminName1: 'Berlin', lat: 52.5323, lng: 13.3846 },
  { postalCode: '20095', placeName: 'Hamburg', adminName1: 'Hamburg', lat: 53.5516, lng: 10.0003 },
  {
    postalCode: '60311',
    placeName: 'Frankfurt am Main',
    adminName1: 'Hessen',
    lat: 50.1112,
    lng: 8.6831,
  },
  { postalCode: '80331', placeName: 'München', adminName1: 'Bayern', lat: 48.1345, lng: 11.571 },
  { postalCode: '90402', placeName: 'Nürnberg', adminName1: 'Bayern', lat: 49.4504, lng: 11.0833 },
].map((area) => ({ ...area, countryCode: 'DE' }));
