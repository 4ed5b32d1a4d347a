import type { Coordinates } from '../src/modules/geocoding/coordinates.js';

/** A straight street between two others. Its own name as an end means its part in another grid. */
export type GridStreet = [
  name: string,
  offsetMeters: number,
  fromStreet: string,
  toStreet: string,
  fromNumber: number,
  toNumber: number,
];

/** Parallel streets. Offsets are measured to the right of `bearingDegrees`. */
interface StreetFamily {
  bearingDegrees: number;
  streets: GridStreet[];
}

export interface Grid {
  origin: Coordinates;
  families: StreetFamily[];
}

const MISSION: Grid = {
  origin: { lat: 37.76492, lng: -122.42195 }, // Valencia St and 16th St
  families: [
    {
      bearingDegrees: 355.6,
      streets: [
        ['Castro St', -1170, 'Market St', 'Cesar Chavez St', 400, 1600],
        ['Noe St', -975, 'Market St', 'Cesar Chavez St', 300, 1300],
        ['Sanchez St', -780, 'Market St', 'Cesar Chavez St', 200, 1300],
        ['Church St', -585, 'Market St', 'Cesar Chavez St', 200, 1450],
        ['Dolores St', -390, 'Market St', 'Cesar Chavez St', 0, 1350],
        ['Guerrero St', -195, 'Market St', 'Cesar Chavez St', 0, 1450],
        ['Valencia St', 0, 'Market St', 'Cesar Chavez St', 14, 1560],
        ['Lexington St', 65, '18th St', '21st St', 100, 400],
        ['Bartlett St', 97, '21st St', 'Cesar Chavez St', 0, 560],
        ['San Carlos St', 128, '18th St', '21st St', 100, 400],
        ['Mission St', 193, 'Mission St', 'Cesar Chavez St', 1600, 3060],
        ['Capp St', 285, '15th St', '26th St', 0, 1100],
        ['South Van Ness Ave', 385, 'Mission St', 'Cesar Chavez St', 0, 1560],
        ['Shotwell St', 480, '14th St', 'Cesar Chavez St', 0, 1260],
        ['Folsom St', 578, 'Folsom St', 'Cesar Chavez St', 1680, 3060],
        ['Treat Ave', 675, '19th St', '26th St', 500, 1200],
        ['Harrison St', 770, 'Harrison St', 'Cesar Chavez St', 1700, 3060],
        ['Alabama St', 855, '16th St', 'Cesar Chavez St', 300, 1360],
        ['Florida St', 935, '16th St', 'Cesar Chavez St', 200, 1360],
        ['Bryant St', 1015, 'Bryant St', 'Cesar Chavez St', 1400, 2960],
        ['York St', 1100, '17th St', 'Cesar Chavez St', 400, 1360],
        ['Hampshire St', 1185, '17th St', 'Cesar Chavez St', 400, 1360],
        ['Potrero Ave', 1270, '15th St', 'Cesar Chavez St', 200, 1360],
      ],
    },
    {
      bearingDegrees: 85.6,
      streets: [
        ['Duboce Ave', -545, 'Mission St', 'Market St', 0, 300],
        ['13th St', -545, 'Folsom St', 'Mission St', 100, 300],
        ['14th St', -356, 'Harrison St', 'Market St', 0, 700],
        ['15th St', -178, 'Potrero Ave', 'Market St', 1000, 2100],
        ['16th St', 0, 'Potrero Ave', 'Market St', 2400, 3600],
        ['17th St', 178, 'Potrero Ave', 'Castro St', 2750, 4000],
        ['18th St', 356, 'Potrero Ave', 'Castro St', 2850, 4100],
        ['19th St', 534, 'Potrero Ave', 'Dolores St', 2850, 3700],
        ['20th St', 712, 'Potrero Ave', 'Castro St', 2950, 4200],
        ['21st St', 890, 'Potrero Ave', 'Castro St', 2650, 3900],
        ['22nd St', 1068, 'Potrero Ave', 'Castro St', 2650, 3900],
        ['23rd St', 1246, 'Potrero Ave', 'Castro St', 2850, 4100],
        ['24th St', 1424, 'Potrero Ave', 'Castro St', 2750, 4100],
        ['25th St', 1602, 'Potrero Ave', 'Castro St', 2850, 4200],
        ['26th St', 1780, 'Hampshire St', 'Castro St', 2900, 4200],
        ['Cesar Chavez St', 1885, 'Potrero Ave', 'Castro St', 2800, 4200],
      ],
    },
  ],
};

const SOUTH_OF_MARKET: Grid = {
  origin: { lat: 37.77514, lng: -122.41926 }, // Market St and Van Ness Ave
  families: [
    {
      bearingDegrees: 45.3,
      streets: [
        ['Market St', 0, '5th St', 'Castro St', 900, 2400],
        ['Mission St', 195, '5th St', 'Mission St', 900, 1600],
        ['Minna St', 260, '5th St', '9th St', 400, 800],
        ['Natoma St', 325, '5th St', '8th St', 400, 700],
        ['Howard St', 388, '5th St', 'South Van Ness Ave', 900, 1700],
        ['Folsom St', 581, '5th St', 'Folsom St', 900, 1680],
        ['Harrison St', 774, '5th St', 'Harrison St', 900, 1700],
        ['Bryant St', 967, '5th St', 'Bryant St', 700, 1400],
      ],
    },
    {
      bearingDegrees: 315.3,
      streets: [
        ['11th St', 55, 'Market St', 'Bryant St', 0, 500],
        ['10th St', 215, 'Market St', 'Bryant St', 0, 500],
        ['9th St', 370, 'Market St', 'Bryant St', 0, 500],
        ['8th St', 565, 'Market St', 'Bryant St', 0, 500],
        ['7th St', 840, 'Market St', 'Bryant St', 0, 500],
        ['6th St', 1115, 'Market St', 'Bryant St', 0, 500],
        ['5th St', 1390, 'Market St', 'Bryant St', 0, 500],
      ],
    },
  ],
};

const CIVIC_CENTER: Grid = {
  origin: { lat: 37.78007, lng: -122.42025 }, // Van Ness Ave and McAllister St
  families: [
    {
      bearingDegrees: 351,
      streets: [
        ['Fillmore St', -1027, 'Hermann St', 'Geary St', 0, 1700],
        ['Webster St', -880, 'Hermann St', 'Geary St', 0, 1600],
        ['Buchanan St', -733, 'Market St', 'Grove St', 0, 900],
        ['Laguna St', -587, 'Market St', 'Geary St', 0, 1500],
        ['Octavia St', -440, 'Market St', 'Fulton St', 0, 700],
        ['Gough St', -293, 'Market St', 'Geary St', 0, 1200],
        ['Franklin St', -147, 'Market St', 'Geary St', 0, 1200],
        ['Van Ness Ave', 0, 'Market St', 'Geary St', 0, 1100],
        ['Polk St', 147, 'Market St', 'Geary St', 0, 1000],
        ['Larkin St', 293, 'Market St', 'Geary St', 0, 900],
        ['Hyde St', 440, 'Market St', 'Geary St', 0, 600],
        ['Leavenworth St', 587, 'McAllister St', 'Geary St', 0, 600],
        ['Jones St', 733, 'Market St', 'Geary St', 0, 600],
        ['Taylor St', 880, 'Market St', 'Geary St', 0, 500],
      ],
    },
    {
      bearingDegrees: 261,
      streets: [
        ['Geary St', 630, 'Taylor St', 'Fillmore St', 500, 1800],
        ["O'Farrell St", 525, 'Taylor St', 'Franklin St', 400, 1100],
        ['Ellis St', 420, 'Taylor St', 'Fillmore St', 300, 1600],
        ['Eddy St', 315, 'Taylor St', 'Fillmore St', 200, 1500],
        ['Turk St', 210, 'Taylor St', 'Fillmore St', 100, 1400],
        ['Golden Gate Ave', 105, 'Taylor St', 'Fillmore St', 0, 1300],
        ['McAllister St', 0, 'Jones St', 'Fillmore St', 0, 1300],
        ['Fulton St', -105, 'Franklin St', 'Fillmore St', 300, 900],
        ['Grove St', -210, 'Market St', 'Fillmore St', 0, 900],
        ['Hayes St', -315, 'Market St', 'Fillmore St', 0, 900],
        ['Fell St', -420, 'Market St', 'Fillmore St', 0, 800],
        ['Oak St', -525, 'Market St', 'Fillmore St', 0, 700],
        ['Page St', -630, 'Market St', 'Fillmore St', 0, 600],
        ['Haight St', -735, 'Market St', 'Fillmore St', 0, 500],
        ['Waller St', -840, 'Market St', 'Fillmore St', 0, 400],
        ['Hermann St', -945, 'Market St', 'Fillmore St', 0, 300],
      ],
    },
  ],
};

/** An approximation of central San Francisco: real names, estimated positions and numbers. */
export const GRIDS = [MISSION, SOUTH_OF_MARKET, CIVIC_CENTER];

/** Each area is bounded by the listed streets, in order. */
export const GRID_AREAS = [
  {
    neighborhood: 'Mission',
    district: 9,
    streets: ['13th St', 'Potrero Ave', 'Cesar Chavez St', 'Guerrero St'],
  },
  {
    neighborhood: 'Mission',
    district: 8,
    streets: ['Market St', 'Guerrero St', 'Cesar Chavez St', 'Dolores St'],
  },
  {
    neighborhood: 'Castro/Upper Market',
    district: 8,
    streets: ['Market St', 'Dolores St', '22nd St', 'Castro St'],
  },
  {
    neighborhood: 'Noe Valley',
    district: 8,
    streets: ['22nd St', 'Dolores St', 'Cesar Chavez St', 'Castro St'],
  },
  { neighborhood: 'South of Market', district: 6, streets: ['Market St', '5th St', '13th St'] },
  { neighborhood: 'Tenderloin', district: 5, streets: ['Market St', 'Van Ness Ave', 'Geary St'] },
  {
    neighborhood: 'Western Addition',
    district: 5,
    streets: ['Van Ness Ave', 'Geary St', 'Fillmore St', 'Fulton St'],
  },
  {
    neighborhood: 'Hayes Valley',
    district: 5,
    streets: ['Van Ness Ave', 'Fulton St', 'Fillmore St', 'Market St'],
  },
];
