import { parseSettings } from '../settings';

const environment = {
  DATABASE_URL: 'postgres://sunsill:password@db.example/sunsill',
  SECRET_KEY: 'k'.repeat(32),
  MODEL_DIRECTORY: 'models',
  REFERENCE_PHOTO_DIRECTORY: 'reference-photos',
  MEDIA_DIRECTORY: 'media',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'hello@sunsill.example',
};

describe('parseSettings', () => {
  it.each(Object.keys(environment))('has no default for %s', name => {
    expect(() => parseSettings({ ...environment, [name]: undefined })).toThrow(`${name} (Not set)`);
  });

  it.each([
    ['SECRET_KEY', 'too-short'],
    ['DATABASE_URL', 'mysql://user:password@db.example'],
    ['PORT', '70000'],
    ['IDENTIFY_PER_MINUTE', 'ten'],
    ['TRUSTED_PROXY_COUNT', 'true'],
  ])('names an invalid %s without printing its value', (name, value) => {
    const parseInvalidSettings = () => parseSettings({ ...environment, [name]: value });

    expect(parseInvalidSettings).toThrow(name);
    expect(parseInvalidSettings).not.toThrow(value);
  });

  it('says that a non-numeric PORT is not a number', () => {
    expect(() => parseSettings({ ...environment, PORT: 'abc' })).toThrow('PORT (Not a number)');
  });

  it.each([
    [' 8080\n', 8080],
    ['', 3000],
  ])('reads PORT=%j as %i', (PORT, expected) => {
    expect(parseSettings({ ...environment, PORT }).PORT).toBe(expected);
  });
});
