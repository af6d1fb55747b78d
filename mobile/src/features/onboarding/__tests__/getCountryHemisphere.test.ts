import { getCountryHemisphere } from '../getCountryHemisphere';

test.each(['AU', 'NZ', 'ZA', 'BR', 'ar'])('%s is in the southern hemisphere', countryCode => {
  expect(getCountryHemisphere(countryCode)).toBe('south');
});

test.each(['GB', 'US', 'JP', 'CO'])('%s is in the northern hemisphere', countryCode => {
  expect(getCountryHemisphere(countryCode)).toBe('north');
});
