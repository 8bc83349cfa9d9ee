/** Turns an OpenAPI operation into requests that are right in all but one or two places, so that they reach past the first check. */
import fc from 'fast-check';

interface Schema {
  type?: string;
  format?: string;
  enum?: unknown[];
  anyOf?: Schema[];
  properties?: Record<string, Schema>;
}
export interface Operation {
  description?: string;
  parameters?: {name: string; in: string; schema: Schema}[];
  requestBody?: {content: Record<string, {schema: Schema}>};
}
/** Things that exist on the server, so that a request can be about them. */
export interface Known {
  ids: string[];
  jpeg: Buffer;
}

const ODD_TEXT = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\u202e',
    '😀',
    'ⵣ',
    '%',
    '_',
    '\\',
    "'",
    '"',
    '%00',
    '%ff',
    '..',
    '\r\n',
    '{{code}}',
    '$1',
    '__proto__',
    'a & !',
    ':*',
  ],
  ...['0', '-1', '1e309', 'NaN', '0000-01-01', '0000', '9999-12-31', '2027-02-30', '0000-01-01T00:00', '9999-12-31T23:59', '0000-01-01T00:00:00Z'],
  ...['9999-12-31T23:59:59.999999Z', '00000000-0000-0000-0000-000000000000', 'a@b', `${'a'.repeat(240)}@uni.test`, 'é'.repeat(254), 'x'.repeat(5000)],
];
const odd = fc.oneof(
  {arbitrary: fc.constantFrom(...ODD_TEXT), weight: 5},
  fc.constantFrom(null, undefined, true, 0, -1, 0.5, 2 ** 31, 2 ** 63, [], {}, [[]], {toString: 1}),
  fc.string({unit: 'binary'}),
  fc.jsonValue({maxDepth: 2}),
);
const oddKey = fc.oneof(odd, fc.constantFrom(1, Date.UTC(2027, 0), 1e18));
const forgedCursor = fc.oneof(oddKey, fc.array(oddKey, {maxLength: 3})).map(key => Buffer.from(JSON.stringify(key ?? null)).toString('base64url'));

const BY_NAME = {email: 'someone@uni.test', code: '123456', cursor: undefined, idNumber: 'ZZ123456', localStartsAt: '2030-01-06T09:00'};
const BY_FORMAT = {date: '2030-01-06', 'date-time': '2030-01-06T09:00:00Z'};

/** A value that fits `schema`, or, one time in `oneIn`, does not. */
const valueFor = (schema: Schema, name: string, known: Known, oneIn: number): fc.Arbitrary<unknown> => {
  const fitting = (): fc.Arbitrary<unknown> => {
    if (schema.anyOf) return fc.oneof(...schema.anyOf.map(option => valueFor(option, name, known, oneIn)));
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (schema.properties) {
      const fields = Object.entries(schema.properties);
      return fc.record(Object.fromEntries(fields.map(([field, part]) => [field, valueFor(part, field, known, fields.length)])));
    }
    if (name === 'cursor') return forgedCursor;
    if (schema.format === 'uuid') return fc.constantFrom(...known.ids);
    if (schema.format === 'binary') return damaged(known.jpeg);
    return fc.constant(BY_NAME[name] ?? BY_FORMAT[schema.format] ?? {integer: 1, number: 1, boolean: true, null: null}[schema.type] ?? 'Salma');
  };
  return fc.oneof({arbitrary: fitting(), weight: oneIn}, odd);
};

/** The bytes, cut short or with one changed. */
const damaged = (bytes: Buffer) =>
  fc.tuple(fc.nat(Math.max(0, bytes.length - 1)), fc.option(fc.nat(255), {freq: 2})).map(([at, byte]) => {
    if (byte === null || bytes.length === 0) return bytes.subarray(0, at);
    return Buffer.from(bytes).fill(byte, at, at + 1);
  });

const asText = (value: unknown) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));
const inUrl = (value: unknown) =>
  asText(value).replace(/[^\w%-]/gu, letter => [...Buffer.from(letter)].map(byte => `%${byte.toString(16).padStart(2, '0')}`).join(''));

const multipart = (fields: unknown) =>
  Buffer.concat([
    ...Object.entries(fields ?? {})
      .slice(0, 12)
      .flatMap(([name, value]) => [
        Buffer.from(`--cut\r\nContent-Disposition: form-data; name="${name}"${Buffer.isBuffer(value) ? '; filename="a.jpg"' : ''}\r\n\r\n`),
        Buffer.isBuffer(value) ? value : Buffer.from(asText(value)),
        Buffer.from('\r\n'),
      ]),
    Buffer.from('--cut--\r\n'),
  ]);

const TYPES = [
  'application/json',
  'application/json; charset=utf-16',
  'multipart/form-data',
  'multipart/form-data; boundary=cut',
  'text/plain',
  ';',
  '',
];

const bodyFor = ({requestBody}: Operation, known: Known) => {
  const [type, {schema}] = Object.entries(requestBody?.content ?? {'application/json': {schema: {}}})[0];
  const isForm = type.startsWith('multipart');
  const bytes = valueFor(schema, '', known, 9).map(value => (isForm ? multipart(value) : Buffer.from(JSON.stringify(value) ?? '')));
  return fc.record({
    type: fc.oneof({arbitrary: fc.constant(isForm ? `${type}; boundary=cut` : type), weight: 14}, fc.constantFrom(...TYPES)),
    body: fc.oneof({arbitrary: bytes, weight: 9}, bytes.chain(damaged)),
  });
};

export const requestsFor = (method: string, pattern: string, operation: Operation, known: Known, tokens: Record<string, string>) => {
  const {parameters = [], description = ''} = operation;
  const allowed = Object.keys(tokens).filter(kind => description.includes(kind));
  const rightToken = fc.constantFrom('', ...allowed.flatMap(kind => Array(9).fill(`Bearer ${tokens[kind]}`)));
  const values = fc.tuple(...parameters.map(({name, schema}) => valueFor(schema, name, known, parameters.length + 1)));
  const authorization = fc.oneof(
    {arbitrary: rightToken, weight: 12},
    fc.constantFrom('Bearer', 'Bearer é', 'Basic a', ...Object.values(tokens).map(token => `Bearer ${token}`)),
  );

  return fc.record({values, authorization, content: bodyFor(operation, known)}).map(({values, authorization, content}) => {
    const path = pattern.replace(/{(\w+)}/g, (_, name) => inUrl(values[parameters.findIndex(parameter => parameter.name === name)]));
    const query = parameters.flatMap(({name, in: place}, index) =>
      place === 'query' && values[index] !== undefined ? `${name}=${inUrl(values[index])}` : [],
    );
    const body = method === 'get' ? undefined : content.body;
    return {method: method.toUpperCase(), pattern, path: `${path}?${query.join('&')}`, headers: {authorization, 'content-type': content.type}, body};
  });
};
