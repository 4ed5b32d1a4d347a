import { createAddressLookup } from './address-lookup.js';
import { createAreaLookup } from './area-lookup.js';
import { createCenterline } from './centerline.js';
import type { Coordinates } from './coordinates.js';
import type { Address, AddressMatch } from './geocoding-schemas.js';
import { createAddressSearch } from './search/address-search.js';
import type { StreetIndex } from './street-index.js';

export interface Geocoder {
  /** Every field is null where no street is within 100 m. */
  reverseGeocode: (coordinates: Coordinates) => Address;
  /** Finds addresses, intersections and streets, best match first. */
  searchAddresses: (query: string) => AddressMatch[];
}

export function createGeocoder(streetIndex: StreetIndex): Geocoder {
  const centerlines = streetIndex.segments
    .map(createCenterline)
    .filter(({ lengthMeters }) => lengthMeters > 0);
  const findAddress = createAddressLookup(centerlines);
  const findNeighborhood = createAreaLookup(streetIndex.neighborhoods);
  const findDistrict = createAreaLookup(streetIndex.districts);

  function reverseGeocode(coordinates: Coordinates): Address {
    const address = findAddress(coordinates);
    if (address === null) return { address: null, neighborhood: null, district: null };
    return {
      address,
      neighborhood: findNeighborhood(coordinates)?.name ?? null,
      district: findDistrict(coordinates)?.number ?? null,
    };
  }

  return { reverseGeocode, searchAddresses: createAddressSearch(centerlines) };
}
