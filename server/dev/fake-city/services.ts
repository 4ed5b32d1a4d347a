export interface FakeAttribute {
  code: string;
  description: string;
  datatype: 'string' | 'singlevaluelist' | 'multivaluelist';
  required: boolean;
  datatypeDescription?: string;
  /** Maps each key to its display name. */
  values?: Record<string, string>;
}

export interface FakeService {
  code: string;
  name: string;
  group: string;
  keywords: string[];
  attributes: FakeAttribute[];
}

function createRequiredList(
  code: string,
  description: string,
  values: Record<string, string>,
): FakeAttribute {
  return { code, description, datatype: 'singlevaluelist', required: true, values };
}

/**
 * Service codes, attribute codes and value keys are San Francisco's unless a comment says
 * "invented". All keywords, attribute labels and value names are invented.
 */
export const FAKE_SERVICES: FakeService[] = [
  {
    code: 'input:Street Cleaning',
    name: 'Street cleaning',
    group: 'Cleaner streets',
    keywords: ['trash', 'litter', 'dumping', 'mattress'],
    attributes: [
      // Invented code and keys.
      createRequiredList('input.cleaning.Nature_of_request', 'What needs cleaning', {
        mattress: 'Mattress',
        furniture: 'Furniture or appliance',
        loose_garbage: 'Loose trash',
        glass: 'Broken glass',
        human_or_animal_waste: 'Human or animal waste',
        needles: 'Needles',
        other: 'Something else',
      }),
    ],
  },
  {
    // Invented service code, attribute codes and keys.
    code: 'input:Graffiti',
    name: 'Graffiti',
    group: 'Cleaner streets',
    keywords: ['tag', 'paint', 'vandalism'],
    attributes: [
      createRequiredList('input.graffiti.Request_type', 'Surface', {
        building: 'Building or wall',
        sidewalk: 'Sidewalk',
        pole: 'Pole or sign',
        utility_box: 'Utility box or mailbox',
        transit_shelter: 'Transit shelter',
        other: 'Something else',
      }),
    ],
  },
  {
    // Invented service code. The attribute codes and the first key were in use in 2020.
    code: 'input:Illegal Parking',
    name: 'Illegal parking',
    group: 'Parking and transportation',
    keywords: ['car', 'vehicle', 'bike lane', 'driveway'],
    attributes: [
      createRequiredList('Nature_of_request', 'Violation', {
        Blocking_Bicycle_Lane: 'Blocking a bike lane',
        Blocking_Driveway: 'Blocking a driveway',
        Blocking_Crosswalk: 'Blocking a crosswalk',
        Parking_on_Sidewalk: 'Parked on the sidewalk',
        Double_Parking: 'Double parked',
        Other: 'Something else',
      }),
      {
        code: 'txtReg',
        description: 'License plate',
        datatype: 'string',
        datatypeDescription: 'Enter N/A if there is no plate',
        required: true,
      },
    ],
  },
  {
    code: 'PW:BSM:Damage Property',
    name: 'Damaged public property',
    group: 'Repair',
    keywords: ['broken', 'bench', 'meter', 'shelter'],
    attributes: [
      createRequiredList('oform.pw_damaged_property.Nature_of_request', 'What is damaged', {
        benches_on_sidewalk: 'Bench',
        bike_rack: 'Bike rack',
        kiosk_public_toilet: 'Kiosk or public toilet',
        news_rack: 'News rack',
        parking_meter: 'Parking meter',
        traffic_signal: 'Traffic signal',
        transit_shelter_platform: 'Transit shelter or platform',
      }),
    ],
  },
  {
    code: 'PW:BUF:Tree Maintenance',
    name: 'Tree maintenance',
    group: 'General',
    keywords: ['tree', 'branch', 'roots'],
    attributes: [
      createRequiredList('oform.pw_tree_maintenance.Request_type', 'Tree problem', {
        about_to_fall: 'About to fall',
        fallen_tree: 'Fallen tree or branch',
        hanging_limb: 'Hanging branch',
        damaged_vandalism: 'Damaged or vandalized',
        hitting_window_or_building: 'Hitting a building',
        lifted_sidewalk_tree_roots: 'Roots lifting the sidewalk',
        property_damage: 'Damaging property',
        backfill_tree_basin: 'Tree basin needs filling',
        blocking_sidewalk: 'Blocking the sidewalk',
        blocking_signs: 'Blocking a sign',
        blocking_street_lights: 'Blocking a streetlight',
        blocking_traffic_signal: 'Blocking a traffic signal',
        other: 'Something else',
      }),
    ],
  },
  {
    code: 'input:Pothole & Street Issues',
    name: 'Pothole or street issues',
    group: 'Repair',
    keywords: ['pothole', 'pavement', 'manhole', 'road'],
    attributes: [
      createRequiredList('input.pothole.Nature_of_request', 'Street problem', {
        pavement_defect: 'Pothole or broken pavement',
        Bike_Lane: 'Bike lane',
        construction_plate_shifted: 'Shifted steel plate',
        Crosswalk: 'Crosswalk',
        manhole_cover_off: 'Manhole cover off',
        Street_Lane_Marker: 'Lane marking',
        utility_excavation: 'Utility excavation',
        other: 'Something else',
      }),
    ],
  },
  {
    code: 'input:Parking & Traffic Sign Repair',
    name: 'Parking and traffic sign repair',
    group: 'Repair',
    keywords: ['sign', 'pole'],
    attributes: [
      // Invented keys, except "other".
      createRequiredList('oform.mta_signs.Nature_of_request', 'Sign problem', {
        missing: 'Missing',
        bent: 'Bent or knocked down',
        faded: 'Faded',
        other: 'Something else',
      }),
    ],
  },
  {
    code: 'RPD:General:General',
    name: 'Park requests',
    group: 'General',
    keywords: ['park', 'playground', 'restroom'],
    attributes: [
      // Invented code and keys.
      createRequiredList('oform.rpd_general.Request_type', 'Where in the park', {
        playground: 'Playground',
        restroom: 'Restroom',
        path: 'Path or lawn',
        other: 'Somewhere else',
      }),
    ],
  },
  {
    code: 'input:Illegal Postings',
    name: 'Illegal postings',
    group: 'Cleaner streets',
    keywords: ['flyer', 'poster', 'sticker'],
    attributes: [],
  },
  {
    code: 'input:Improper Scooter and Bike Parking',
    name: 'Improper scooter and bicycle parking',
    group: 'Parking and transportation',
    keywords: ['scooter', 'bike share'],
    attributes: [
      // Invented codes and keys.
      createRequiredList('input.scooter.Vehicle_type', 'Vehicle', {
        scooter: 'Scooter',
        bicycle: 'Bicycle',
      }),
      {
        code: 'input.scooter.Obstruction',
        description: 'What it blocks',
        datatype: 'multivaluelist',
        required: false,
        values: { sidewalk: 'Sidewalk', curb_ramp: 'Curb ramp', doorway: 'Doorway' },
      },
    ],
  },
];

export function findFakeService(code: string): FakeService | undefined {
  return FAKE_SERVICES.find((service) => service.code === code);
}
