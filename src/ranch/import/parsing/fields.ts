interface FieldDefinition {
  label: string;
  /** Comma-separated headers that match the field besides `label`, in order of preference. */
  aliases?: string;
  /** Aliases that also occur as cell values, and so are not used to locate the header row. */
  weakAliases?: string;
  valueType?: 'date' | 'weight';
  /** Whether several columns can map to the field. */
  isRepeatable?: boolean;
}

// Fields claim columns in this order: "Cow" is the tag, or the dam when a "Calf" column is the tag.
const DEFINITIONS = {
  tag: {
    label: 'Tag',
    aliases:
      'ear tag, eartag, vid, visual id, visual tag, tag id, ear tag id, management tag, mgmt tag, farm tag, ranch tag, calf tag, calf id, lamb tag, lamb id, cow tag, cow id, id, tattoo, arete, caravana, brinco',
    weakAliases: 'calf, lamb, kid, animal, cow, ewe, heifer, steer, bull, number, no',
  },
  name: { label: 'Name', aliases: 'barn name, nickname, registered name, reg name, cow name, nombre, nome' },
  externalId: {
    label: 'EID or other ID',
    aliases:
      'eid, rfid, electronic id, electronic tag, eid tag, rfid tag, nlis, nlis id, ccia, official id, official tag, registration, reg, external id, id',
  },
  species: { label: 'Species', aliases: 'especie' },
  sex: { label: 'Sex', aliases: 'gender, calf sex, sexo, class, type, category' },
  class: { label: 'Class', aliases: 'type, category' },
  breed: { label: 'Breed', aliases: 'breed 1, primary breed, raza, raca' },
  color: { label: 'Color', aliases: 'colour, color markings, markings' },
  birthDate: {
    label: 'Birth date',
    aliases:
      'dob, d o b, birthdate, birthday, date born, calf dob, calf birth date, birth year, year born, yob, birth, calving date, lambing date',
    weakAliases: 'born',
    valueType: 'date',
  },
  dam: {
    label: 'Dam',
    aliases:
      'dam tag, dam ear tag, dam id, dam vid, mother, mother tag, mother id, mom, madre, cow tag, cow id, dam name, dam eid',
    weakAliases: 'cow, ewe',
  },
  sire: {
    label: 'Sire',
    aliases: 'sire tag, sire ear tag, sire id, sire vid, father, father tag, padre, sire name, sire eid',
  },
  group: {
    label: 'Group',
    aliases: 'group name, management group, mob, herd, flock, pen, lot, pasture, grupo, lote',
  },
  origin: { label: 'Origin', aliases: 'raised or purchased, born or purchased, ownership, source' },
  arrivalDate: {
    label: 'Arrival date',
    aliases: 'purchase date, date purchased, date bought, date acquired, arrived',
    valueType: 'date',
  },
  status: { label: 'Status', aliases: 'herd status, current status, estado' },
  statusDate: {
    label: 'Date it left',
    aliases: 'status date, date left, disposal date, exit date',
    valueType: 'date',
  },
  saleDate: { label: 'Sale date', aliases: 'date sold', valueType: 'date' },
  deathDate: { label: 'Death date', aliases: 'date died', valueType: 'date' },
  toCull: { label: 'To cull', aliases: 'cull list' },
  castrationDate: { label: 'Castration date', aliases: 'date castrated', valueType: 'date' },
  weight: {
    label: 'Weight',
    aliases: 'live weight, liveweight, lwt, body weight, scale weight, current weight, last weight, peso',
    valueType: 'weight',
  },
  date: {
    label: 'Date weighed',
    aliases:
      'weigh date, weight date, weighing date, last weight date, date, date time, datetime, timestamp, session date, fecha, data',
    valueType: 'date',
  },
  datedWeight: { label: 'Weight on the heading’s date', valueType: 'weight', isRepeatable: true },
  unit: { label: 'Weight unit', aliases: 'unit, units, uom' },
  method: { label: 'Weighing method', aliases: 'weight method, method' },
  occasion: { label: 'Weighing occasion', aliases: 'weight type, occasion' },
  birthWeight: {
    label: 'Birth weight',
    aliases: 'birthweight, actual birth weight, bwt, bw',
    valueType: 'weight',
  },
  weaningWeight: { label: 'Weaning weight', aliases: 'actual weaning weight, wwt, ww', valueType: 'weight' },
  weaningDate: { label: 'Weaning date', aliases: 'weaning weight date', valueType: 'date' },
  yearlingWeight: {
    label: 'Yearling weight',
    aliases: 'actual yearling weight, ywt, yw',
    valueType: 'weight',
  },
  yearlingDate: { label: 'Yearling date', aliases: 'yearling weight date', valueType: 'date' },
  notes: {
    label: 'Notes',
    aliases: 'note, comments, comment, remarks, memo, description, notas',
    isRepeatable: true,
  },
  key: { label: 'Headgate key' },
  damKey: { label: 'Dam’s Headgate key' },
  sireKey: { label: 'Sire’s Headgate key' },
} satisfies Record<string, FieldDefinition>;

/** The meaning assigned to a column. */
export type Field = keyof typeof DEFINITIONS;

export const FIELDS: Record<Field, FieldDefinition> = DEFINITIONS;
export const FIELD_NAMES = Object.keys(FIELDS) as Field[];

/** A row needs one of these fields to identify an animal. */
export const IDENTITY_FIELDS: readonly Field[] = ['tag', 'name', 'externalId'];

export const TAG_FIELDS: readonly Field[] = ['tag', 'dam', 'sire'];
