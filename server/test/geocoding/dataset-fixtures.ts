const STREET_ROW = {
  streetname: 'VALENCIA ST',
  layer: 'STREETS',
  active: 'true',
  lf_fadd: '1001.0',
  lf_toadd: '1099.0',
  rt_fadd: '1000.0',
  rt_toadd: '1098.0',
  line: 'LINESTRING (-122.4211 37.7569, -122.421 37.7553)',
};

export const STREET_SEGMENT = {
  name: 'Valencia St',
  points: [
    [-122.4211, 37.7569],
    [-122.421, 37.7553],
  ],
  leftRange: [1001, 1099],
  rightRange: [1000, 1098],
};

/** Each item of `rows` overrides fields of STREET_ROW. */
export function createStreetsCsv(rows: object[] = [{}], delimiter = ',') {
  return [Object.keys(STREET_ROW), ...rows.map((row) => Object.values({ ...STREET_ROW, ...row }))]
    .map((values) => `${values.map((value) => `"${value}"`).join(delimiter)}\n`)
    .join('');
}

export function createRectangle(west: number, south: number, east: number, north: number) {
  return [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ];
}

export const AREA_POLYGON = createRectangle(-122.43, 37.75, -122.41, 37.77);

export function createAreaGeoJson(
  properties: object,
  geometry: object | null = { type: 'MultiPolygon', coordinates: [AREA_POLYGON] },
) {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: [{ type: 'Feature', properties, geometry }],
  });
}

export const DATASET_FILES: Record<string, string> = {
  '3psu-pn9h.csv': createStreetsCsv(),
  'j2bu-swwd.geojson': createAreaGeoJson({ nhood: 'Mission' }),
  'hcgx-vtsb.geojson': createAreaGeoJson({ sup_dist_num: '9' }),
};

export const EXPECTED_INDEX = {
  segments: [STREET_SEGMENT],
  neighborhoods: [{ name: 'Mission', polygons: [AREA_POLYGON] }],
  districts: [{ number: 9, polygons: [AREA_POLYGON] }],
};
