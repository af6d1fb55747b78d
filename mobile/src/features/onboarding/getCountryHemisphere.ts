import type { Hemisphere } from '@sunsill/core';

/** ISO 3166-1 alpha-2 codes of the regions whose population lives mostly south of the equator. */
const SOUTHERN_COUNTRIES = [
  'AO BI BW CD CG KE KM LS MG MU MW MZ NA RE RW SC SH SZ TZ YT ZA ZM ZW', // Africa
  'AR BO BR CL EC FK PE PY UY', // South America
  'AS AU CK FJ NC NF NR NU NZ PF PG PN SB TK TO TV VU WF WS', // Oceania
  'CC CX ID IO TL', // Asia
  'AQ BV GS HM TF', // Antarctica
].flatMap(codes => codes.split(' '));

export function getCountryHemisphere(countryCode: string): Hemisphere {
  return SOUTHERN_COUNTRIES.includes(countryCode.toUpperCase()) ? 'south' : 'north';
}
