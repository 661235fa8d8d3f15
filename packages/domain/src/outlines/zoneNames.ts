/** The English name of every zone, for documents. The app translates the ids. */
export const ZONE_NAMES = {
  front_bumper: 'Front bumper',
  hood: 'Hood',
  windshield: 'Windshield',
  roof: 'Roof',
  rear_window: 'Rear window',
  trunk: 'Trunk',
  rear_bumper: 'Rear bumper',
  left_headlight: 'Left headlight',
  right_headlight: 'Right headlight',
  left_front_fender: 'Left front fender',
  right_front_fender: 'Right front fender',
  left_front_wheel: 'Left front wheel',
  right_front_wheel: 'Right front wheel',
  left_mirror: 'Left mirror',
  right_mirror: 'Right mirror',
  left_windows: 'Left windows',
  right_windows: 'Right windows',
  left_front_door: 'Left front door',
  right_front_door: 'Right front door',
  left_rear_door: 'Left rear door',
  right_rear_door: 'Right rear door',
  left_rocker_panel: 'Left rocker panel',
  right_rocker_panel: 'Right rocker panel',
  left_rear_wheel: 'Left rear wheel',
  right_rear_wheel: 'Right rear wheel',
  left_quarter_panel: 'Left quarter panel',
  right_quarter_panel: 'Right quarter panel',
  left_tail_light: 'Left tail light',
  right_tail_light: 'Right tail light',
  interior: 'Interior',
  underside: 'Underside',

  bed: 'Bed',
  tailgate: 'Tailgate',
  left_bed_side: 'Left bed side',
  right_bed_side: 'Right bed side',

  foredeck: 'Foredeck',
  cockpit: 'Cockpit',
  transom: 'Transom',
  engine: 'Engine',
  propeller: 'Propeller',
  keel: 'Keel',
  left_bow: 'Port bow (left)',
  right_bow: 'Starboard bow (right)',
  left_hull: 'Port hull (left)',
  right_hull: 'Starboard hull (right)',
  left_stern: 'Port stern (left)',
  right_stern: 'Starboard stern (right)',
  left_gunwale: 'Port gunwale (left)',
  right_gunwale: 'Starboard gunwale (right)',

  cowling: 'Cowling',
  fin: 'Fin and rudder',
  landing_gear: 'Landing gear',
  left_fuselage: 'Left fuselage',
  right_fuselage: 'Right fuselage',
  left_wing: 'Left wing',
  right_wing: 'Right wing',
  left_wing_tip: 'Left wing tip',
  right_wing_tip: 'Right wing tip',
  left_flap: 'Left flap',
  right_flap: 'Right flap',
  left_aileron: 'Left aileron',
  right_aileron: 'Right aileron',
  left_stabiliser: 'Left stabiliser',
  right_stabiliser: 'Right stabiliser',

  front: 'Front',
  top: 'Top',
  rear: 'Rear',
  left_side: 'Left side',
  right_side: 'Right side',
};

export type ZoneId = keyof typeof ZONE_NAMES;

export function isZoneId(zone: string): zone is ZoneId {
  return Object.hasOwn(ZONE_NAMES, zone);
}

/** The API accepts any text as a mark's zone, and such text is its own name. */
export function getZoneName(zone: string): string {
  return isZoneId(zone) ? ZONE_NAMES[zone] : zone;
}
