import type { PhotoCredit } from '@sunsill/core';
import { z } from 'zod';

import { convertHtmlToText } from './htmlText';

const MIN_EDGE_PIXELS = 480;
const MAX_ASPECT_RATIO = 2;
/** A longer credit does not fit under a photo, and must not be shortened. */
const MAX_AUTHOR_LENGTH = 160;

const ATTRIBUTION_LICENSE = /^CC[ -]BY(-SA)?[ -]\d\.\d( [a-z]{2,3})?$/i;
const PUBLIC_DOMAIN_LICENSE = /^(CC0|Public domain)$/i;

/** Both are matched against a file's title and categories. */
const EXCLUDED_SUBJECT =
  /\b(herbari|illustration|drawing|painting|engraving|microscop|disease|(map|stamp|seed|pollen)s?\b)/i;
const PREFERRED_SUBJECT = /\b(potted|pots?|flowerpots?|house ?plants?|indoors?)\b/i;

const httpUrlSchema = z.url({ protocol: /^https?$/ });

const metadataTextSchema = z
  .object({ value: z.string() })
  .transform(({ value }) => convertHtmlToText(value))
  .default('');

const imageInfoSchema = z.object({
  mime: z.literal('image/jpeg'),
  width: z.number().min(MIN_EDGE_PIXELS),
  height: z.number().min(MIN_EDGE_PIXELS),
  thumburl: httpUrlSchema,
  descriptionurl: httpUrlSchema,
  extmetadata: z.object({
    Artist: metadataTextSchema,
    /** The wording that the author requires, if any. */
    Attribution: metadataTextSchema,
    Categories: metadataTextSchema,
    DeletionReason: metadataTextSchema,
    LicenseShortName: metadataTextSchema,
    /** Limits other than copyright, such as personality rights. */
    Restrictions: metadataTextSchema,
  }),
});

const filePageSchema = z.object({
  pageid: z.int(),
  title: z.string(),
  /** The position in the search results; the pages themselves arrive unordered. */
  index: z.number(),
  imageinfo: z.tuple([imageInfoSchema]),
});
type FilePage = z.infer<typeof filePageSchema>;

export interface PhotoCandidate {
  pageId: number;
  downloadUrl: string;
  credit: PhotoCredit;
}

function getSubject({ title, imageinfo: [image] }: FilePage): string {
  return `${title}|${image.extmetadata.Categories}`;
}

function isSuitablePhoto(page: FilePage): boolean {
  const [{ width, height, extmetadata }] = page.imageinfo;
  return (
    Math.max(width / height, height / width) <= MAX_ASPECT_RATIO &&
    extmetadata.DeletionReason === '' &&
    extmetadata.Restrictions === '' &&
    !EXCLUDED_SUBJECT.test(getSubject(page))
  );
}

function comparePages(left: FilePage, right: FilePage): number {
  const getPriority = (page: FilePage) => (PREFERRED_SUBJECT.test(getSubject(page)) ? 0 : 1);
  return getPriority(left) - getPriority(right) || left.index - right.index;
}

function convertToCandidate({ pageid, imageinfo: [image] }: FilePage): PhotoCandidate {
  const { Artist, Attribution, LicenseShortName } = image.extmetadata;
  return {
    pageId: pageid,
    downloadUrl: image.thumburl,
    credit: {
      author: Attribution || Artist,
      license: LicenseShortName,
      sourceUrl: image.descriptionurl,
    },
  };
}

function canMeetLicense({ credit: { author, license } }: PhotoCandidate): boolean {
  if (author.length > MAX_AUTHOR_LENGTH) return false;
  return ATTRIBUTION_LICENSE.test(license) ? author !== '' : PUBLIC_DOMAIN_LICENSE.test(license);
}

/** Returns the openly licensed photos of living plants among `pages`, potted plants first. */
export function selectPhotoCandidates(pages: unknown[]): PhotoCandidate[] {
  return pages
    .flatMap(page => filePageSchema.safeParse(page).data ?? [])
    .filter(isSuitablePhoto)
    .sort(comparePages)
    .map(convertToCandidate)
    .filter(canMeetLicense);
}
