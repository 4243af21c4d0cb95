import { codeSchema, displayNameSchema, emailSchema, phoneNumberSchema } from './signInSchemas';

test('emailSchema trims and lower-cases an address', () => {
  expect(emailSchema.validateSync(' Sam@Example.COM ')).toBe('sam@example.com');
});

test.each([
  '',
  'sam',
  'sam@example',
  'a@example.com,b@example.com',
  'a@example.com\r\nBcc: b@example.com',
])('emailSchema refuses %j', (text) => {
  expect(emailSchema.isValidSync(text)).toBe(false);
});

test('phoneNumberSchema converts a formatted number to E.164', () => {
  expect(phoneNumberSchema.validateSync('+1 (612) 555-0142')).toBe('+16125550142');
});

test.each(['6125550142', '+1', '+1612555014200000', '+16125550142@example.com'])(
  'phoneNumberSchema refuses %j',
  (text) => {
    expect(phoneNumberSchema.isValidSync(text)).toBe(false);
  },
);

test.each(['12345', '1234567', '12345a'])('codeSchema refuses %j', (text) => {
  expect(codeSchema.isValidSync(text)).toBe(false);
});

test.each([
  [' J ', false],
  ['Jo', true],
  ['x'.repeat(30), true],
  ['x'.repeat(31), false],
])('displayNameSchema validity of %j is %s', (text, expected) => {
  expect(displayNameSchema.isValidSync(text)).toBe(expected);
});
