import { emailCodeSchema, emailSchema } from '../signIn.schema';

describe('emailSchema', () => {
  it.each([
    ' Ada@Example.COM ',
    'ada @example. com',
    '\u202Aada@example.com\u202C\n',
    'ａｄａ＠example.com',
  ])('normalizes %j', text => {
    expect(emailSchema.parse(text)).toBe('ada@example.com');
  });

  it.each(["o'brien+plants@mail.example.co.uk", 'ada@xn--bcher-kva.xn--p1ai'])(
    'accepts %j',
    text => {
      expect(emailSchema.parse(text)).toBe(text);
    },
  );

  it.each([
    '',
    'ada@example',
    'ada lovelace@example.com',
    'ada@example.com, bob@example.com',
    'ada@example.com\nBcc: bob@example.com',
  ])('rejects %j', text => {
    expect(emailSchema.safeParse(text).success).toBe(false);
  });
});

describe('emailCodeSchema', () => {
  it.each([' 012 345\n', '012-345', '012\u00A0345', '０１２３４５'])('normalizes %j', text => {
    expect(emailCodeSchema.parse(text)).toBe('012345');
  });

  it.each(['12345', '1234567', '12345a'])('rejects %j', text => {
    expect(emailCodeSchema.safeParse(text).success).toBe(false);
  });
});
