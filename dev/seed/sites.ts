import type { StopPlan } from '@tiedown/domain';

export type Site = Pick<StopPlan, 'name' | 'address' | 'lat' | 'lon'> & {
  contactName: string;
  instructions?: string;
};

/** Invented businesses and street numbers in real cities. */
export const SITES = {
  dallas: {
    name: 'North Dallas Auction',
    address: '100 Auction Way, Dallas, TX 75236',
    lat: 32.6869,
    lon: -96.9177,
    contactName: 'Carla Jensen',
    instructions: 'Gate 4 · Release code 7731',
  },
  jackson: {
    name: 'Lakeside Jackson',
    address: '300 Frontage Rd, Jackson, MS 39211',
    lat: 32.3739,
    lon: -90.1297,
    contactName: 'Dana Whitfield',
    instructions: 'Unload behind the service bays',
  },
  atlanta: {
    name: 'Lakeside Atlanta',
    address: '200 Dealer Dr, Atlanta, GA 30341',
    lat: 33.8879,
    lon: -84.2905,
    contactName: 'Marcus Bell',
  },
  tampa: {
    name: 'Bayview Motors',
    address: '40 Harbor St, Tampa, FL 33619',
    lat: 27.9382,
    lon: -82.3756,
    contactName: 'Priya Nair',
  },
  tulsa: {
    name: 'Green Country Ford',
    address: '7700 Memorial Dr, Tulsa, OK 74133',
    lat: 36.0467,
    lon: -95.8841,
    contactName: 'Wade Sutton',
  },
  houston: {
    name: 'Gulf Marine Houston',
    address: '18 Channel Rd, Houston, TX 77015',
    lat: 29.7853,
    lon: -95.1852,
    contactName: 'Renée Thibodeaux',
    instructions: 'Travel lift closes at 4 PM',
  },
  newOrleans: {
    name: 'Pontchartrain Marina',
    address: '6001 Lakeshore Dr, New Orleans, LA 70126',
    lat: 30.0153,
    lon: -90.0189,
    contactName: 'Paul Landry',
  },
  memphis: {
    name: 'Mid-South Fleet Return',
    address: '2900 Airways Blvd, Memphis, TN 38116',
    lat: 35.0303,
    lon: -90.0123,
    contactName: 'Keisha Moore',
    instructions: 'Keys at the guard booth',
  },
  kansasCity: {
    name: 'Heartland Auto Auction',
    address: '3901 Midwest Dr, Kansas City, MO 64161',
    lat: 39.1661,
    lon: -94.4642,
    contactName: 'Tom Becker',
  },
  nashville: {
    name: 'Cumberland Imports',
    address: '1550 Gallatin Pike, Nashville, TN 37206',
    lat: 36.1798,
    lon: -86.7411,
    contactName: 'Erin Walsh',
    instructions: 'Night drop box by the showroom door',
  },
  denver: {
    name: 'Front Range Trucks',
    address: '5200 Vasquez Blvd, Denver, CO 80216',
    lat: 39.7835,
    lon: -104.9669,
    contactName: 'Sam Ruiz',
  },
  wichita: {
    name: 'Prairie Aviation',
    address: '2010 Airport Rd, Wichita, KS 67209',
    lat: 37.6519,
    lon: -97.4296,
    contactName: 'Gail Hoffman',
  },
} satisfies Record<string, Site>;

export type SiteName = keyof typeof SITES;
