import { type Kysely, sql } from 'kysely';

/** `list_index` is the row's index in its move's list. */
const MOVE_ROW_COLUMNS = sql`
  org_id uuid NOT NULL,
  move_id uuid NOT NULL,
  id uuid NOT NULL,
  list_index integer NOT NULL,
  PRIMARY KEY (move_id, id),
  FOREIGN KEY (move_id, org_id) REFERENCES moves (id, org_id)
`;

const AUTHORSHIP_COLUMNS = sql`
  author_id uuid NOT NULL REFERENCES users,
  is_conflict boolean NOT NULL
`;

const ITINERARY_TABLES = sql`
  CREATE TABLE moves (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    reference text NOT NULL,
    status text NOT NULL
      CHECK (status IN ('draft', 'assigned', 'in_progress', 'completed', 'cancelled')),
    revision integer NOT NULL CHECK (revision > 0),
    customer_name text NOT NULL,
    customer_phone text,
    customer_email text,
    external_reference text,
    planned_date date,
    notes text,
    driver_id uuid,
    assignee_ids uuid[] NOT NULL,
    assigned_at timestamptz,
    assignment_acknowledged_at timestamptz,
    route_source text NOT NULL
      CHECK (route_source IN ('imported', 'default_network', 'estimated', 'great_circle')),
    route_distance_m bigint NOT NULL,
    route_duration_s bigint,
    route_geometry json NOT NULL,
    route_legs json NOT NULL,
    replaced_stops json NOT NULL DEFAULT '[]',
    replaced_vehicles json NOT NULL DEFAULT '[]',
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    closed_at timestamptz,
    change_counter bigint NOT NULL,
    UNIQUE (id, org_id),
    UNIQUE (reference, org_id),
    FOREIGN KEY (org_id, driver_id) REFERENCES users (org_id, id),
    CHECK ((closed_at IS NOT NULL) = (status IN ('completed', 'cancelled')))
  );

  CREATE INDEX ON moves (org_id, change_counter, id);
  CREATE INDEX ON moves (driver_id, change_counter, id);
  CREATE INDEX ON moves (org_id, closed_at);

  CREATE TABLE stops (
    ${MOVE_ROW_COLUMNS},
    seq integer NOT NULL,
    kind text NOT NULL CHECK (kind IN ('pickup', 'dropoff')),
    address text NOT NULL,
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
    coordinate_precision text NOT NULL
      CHECK (coordinate_precision IN ('exact', 'street', 'postal_code', 'town')),
    time_zone text,
    name text,
    contact_name text,
    contact_phone text,
    contact_email text,
    instructions text,
    window_start timestamptz,
    window_end timestamptz CHECK (window_end >= window_start),
    status text NOT NULL CHECK (status IN ('pending', 'arrived', 'departed')),
    arrived_at timestamptz,
    departed_at timestamptz,
    removed_at timestamptz
  );

  CREATE TABLE vehicles (
    ${MOVE_ROW_COLUMNS},
    identifier text NOT NULL,
    id_kind text NOT NULL CHECK (id_kind IN ('vin', 'hull', 'tail', 'other')),
    class text NOT NULL CHECK (class IN ('car', 'truck', 'boat', 'aircraft', 'other')),
    year integer,
    make text,
    model text,
    colour text,
    stock_number text,
    is_inoperable boolean NOT NULL,
    pickup_stop_id uuid NOT NULL,
    dropoff_stop_id uuid NOT NULL,
    picked_up_at timestamptz,
    delivered_at timestamptz,
    removed_at timestamptz,
    removal_reason text
      CHECK (removal_reason IN ('edited', 'unavailable', 'added_after_departure')),
    is_follow_up_declined boolean NOT NULL DEFAULT false,
    FOREIGN KEY (move_id, pickup_stop_id) REFERENCES stops,
    FOREIGN KEY (move_id, dropoff_stop_id) REFERENCES stops
  );
`;

const RECORD_TABLES = sql`
  CREATE TABLE stop_events (
    ${MOVE_ROW_COLUMNS},
    ${AUTHORSHIP_COLUMNS},
    stop_id uuid NOT NULL,
    type text NOT NULL CHECK (type IN ('check_in', 'departure')),
    lat double precision,
    lon double precision,
    at timestamptz NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    move_revision integer NOT NULL,
    is_off_site boolean NOT NULL,
    distance_m integer,
    undone_at timestamptz,
    FOREIGN KEY (move_id, stop_id) REFERENCES stops
  );

  CREATE TABLE scans (
    ${MOVE_ROW_COLUMNS},
    ${AUTHORSHIP_COLUMNS},
    vehicle_id uuid NOT NULL,
    stop_id uuid NOT NULL,
    raw_value text NOT NULL,
    input_method text NOT NULL CHECK (input_method IN ('camera', 'scanner', 'manual')),
    lat double precision,
    lon double precision,
    scanned_at timestamptz NOT NULL,
    FOREIGN KEY (move_id, vehicle_id) REFERENCES vehicles,
    FOREIGN KEY (move_id, stop_id) REFERENCES stops
  );

  CREATE TABLE condition_reports (
    ${MOVE_ROW_COLUMNS},
    ${AUTHORSHIP_COLUMNS},
    vehicle_id uuid NOT NULL,
    stop_id uuid NOT NULL,
    phase text NOT NULL CHECK (phase IN ('pickup', 'dropoff')),
    marks jsonb NOT NULL,
    photo_ids uuid[] NOT NULL,
    meter_reading double precision CHECK (meter_reading >= 0),
    meter_unit text CHECK (meter_unit IN ('mi', 'km', 'h')),
    fuel_pct integer CHECK (fuel_pct BETWEEN 0 AND 100),
    notes text NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (move_id, vehicle_id) REFERENCES vehicles,
    FOREIGN KEY (move_id, stop_id) REFERENCES stops
  );

  CREATE TABLE service_records (
    ${MOVE_ROW_COLUMNS},
    ${AUTHORSHIP_COLUMNS},
    vehicle_id uuid NOT NULL,
    type text NOT NULL CHECK (type IN ('maintenance', 'service', 'reconditioning')),
    description text NOT NULL,
    photo_ids uuid[] NOT NULL,
    confirmed boolean NOT NULL,
    confirmed_at timestamptz CHECK ((confirmed_at IS NOT NULL) = confirmed),
    FOREIGN KEY (move_id, vehicle_id) REFERENCES vehicles
  );

  CREATE TABLE exceptions (
    ${MOVE_ROW_COLUMNS},
    ${AUTHORSHIP_COLUMNS},
    vehicle_id uuid,
    stop_id uuid,
    type text NOT NULL CHECK (type IN (
      'damage', 'delay', 'vehicle_mismatch', 'customer_unavailable', 'access_issue', 'other'
    )),
    reason_code text,
    description text NOT NULL,
    photo_ids uuid[] NOT NULL,
    created_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    status text NOT NULL CHECK (status IN ('open', 'resolved')),
    resolution_note text,
    FOREIGN KEY (move_id, vehicle_id) REFERENCES vehicles,
    FOREIGN KEY (move_id, stop_id) REFERENCES stops
  );

  CREATE TABLE signatures (
    ${MOVE_ROW_COLUMNS},
    ${AUTHORSHIP_COLUMNS},
    stop_id uuid NOT NULL,
    signer_name text NOT NULL,
    signer_role text NOT NULL CHECK (signer_role IN ('customer', 'driver')),
    image_file_id uuid NOT NULL,
    signed_at timestamptz NOT NULL,
    FOREIGN KEY (move_id, stop_id) REFERENCES stops
  );

  CREATE TABLE expenses (
    ${MOVE_ROW_COLUMNS},
    driver_id uuid NOT NULL REFERENCES users,
    category text NOT NULL,
    amount_minor bigint NOT NULL CHECK (amount_minor > 0),
    currency text NOT NULL CHECK (length(currency) = 3),
    date date NOT NULL,
    receipt_photo_id uuid,
    note text NOT NULL,
    status text NOT NULL CHECK (status IN ('submitted', 'approved', 'rejected')),
    rejection_reason text
  );

  CREATE TABLE photos (
    ${MOVE_ROW_COLUMNS},
    owner_type text NOT NULL
      CHECK (owner_type IN ('condition_report', 'service_record', 'exception', 'expense')),
    owner_id uuid NOT NULL,
    remote_file_id uuid NOT NULL,
    flattened_file_id uuid,
    annotation_json jsonb,
    angle text,
    lat double precision,
    lon double precision,
    taken_at timestamptz NOT NULL
  );
`;

const SYNC_TABLES = sql`
  CREATE TABLE files (
    id uuid PRIMARY KEY,
    move_id uuid NOT NULL REFERENCES moves,
    author_id uuid NOT NULL REFERENCES users,
    sha256 text,
    content_type text CHECK (content_type IN ('image/jpeg', 'image/png')),
    CHECK ((sha256 IS NULL) = (content_type IS NULL))
  );

  CREATE TABLE messages (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    from_user_id uuid NOT NULL,
    to_user_id uuid NOT NULL,
    channel text NOT NULL CHECK (channel IN ('push', 'sms', 'email', 'in_app')),
    body text NOT NULL,
    sent_at timestamptz NOT NULL,
    delivery_status text NOT NULL CHECK (delivery_status IN ('queued', 'sent', 'failed')),
    failure_reason text,
    fallback_channel text CHECK (fallback_channel IN ('sms', 'email')),
    read_at timestamptz,
    change_counter bigint NOT NULL,
    FOREIGN KEY (org_id, from_user_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, to_user_id) REFERENCES users (org_id, id)
  );

  CREATE INDEX ON messages (org_id, change_counter, id);
  CREATE INDEX ON messages (from_user_id, change_counter, id);
  CREATE INDEX ON messages (to_user_id, change_counter, id);

  -- Keyed by user, so that nobody can use up another user's idempotency key.
  CREATE TABLE applied_items (
    item_id uuid NOT NULL,
    user_id uuid NOT NULL,
    applied_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (item_id, user_id)
  );
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await ITINERARY_TABLES.execute(database);
  await RECORD_TABLES.execute(database);
  await SYNC_TABLES.execute(database);
}
