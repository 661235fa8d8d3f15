import type { ImportField, ImportStopPart, StopKind } from '@tiedown/domain';

// Names are compared without letter case, accents, spaces, punctuation and a final "number". When
// two columns name one field, the name that is earlier in its list wins.

export const FIELD_NAMES: Record<Exclude<ImportField, `${StopKind}${string}`>, string> = {
  identifier: `vin, vins, vehicle vin, full vin, vehicle identification, identifier, niv, hin, hull,
    hull id, tail, serial, número de serie, chassis`,
  description: 'vehicle, year make model, ymm, vehicle description, vehicle info, vehículo',
  year: 'year, model year, vehicle year, yr, año',
  make: 'make, vehicle make, manufacturer, brand, marca',
  model: 'model, vehicle model, model group, model name, model detail, modelo',
  colour: 'color, colour, exterior color, exterior colour, ext color, vehicle color',
  stockNumber: 'stock, lot, stock id, vehicle lot, stk, lote',
  isInoperable: 'inop, inoperable, is inoperable, vehicle inop, non running, not running, non op',
  isOperable: 'runs, running, operable, drivable, driveable, runs drives, run and drive, funciona',
  class: 'vehicle type, vehicle class, body type, body style, class, tipo de vehículo',
  idKind: 'identifier type, id type',
  externalReference: `load id, order id, order, load, customer reference, external reference,
    reference, ref, shipment id, shipment, po, purchase order, job, pedido, orden, referencia`,
  customerName: `customer, customer name, client, client name, broker, broker name, shipper,
    shipper name, bill to, cliente`,
  customerPhone: 'customer phone, client phone, broker phone, shipper phone',
  customerEmail: 'customer email, client email, broker email, shipper email',
  plannedDate: `planned date, pickup date, pu date, scheduled pickup date, ship date, load date,
    estimated pickup date, available date, date available, first available, first available date,
    ready date, fecha de recogida, date, fecha`,
  notes: 'notes, note, comments, comment, remarks, instructions, special instructions, notas',
};

export const STOP_KIND_NAMES: Record<StopKind, string> = {
  pickup: 'pickup, origin, pu, ship from, from, orig, recogida, origen, yard, location, branch',
  dropoff: `delivery, dropoff, destination, dest, del, deliver to, ship to, to, drop, consignee,
    entrega, destino`,
};

/** The empty name is for a column such as "Origin", which names only the kind of stop. */
export const STOP_PART_NAMES: Record<ImportStopPart, string> = {
  Address: 'address, street, street address, address 1, address line 1, addr, dirección, location,',
  Unit: 'address 2, address line 2, suite',
  City: 'city, town, city state, city state zip, ciudad',
  State: 'state, st, province, state province, estado',
  Zip: 'zip, zip code, postal code, postcode, código postal, cp',
  Name: 'name, company, company name, business, business name, location name, nombre',
  ContactName: 'contact, contact name, contacto',
  ContactPhone: 'phone, contact phone, telephone, tel, teléfono',
  ContactEmail: 'email, contact email, email address, correo',
  Instructions: 'instructions, notes, instrucciones',
};
