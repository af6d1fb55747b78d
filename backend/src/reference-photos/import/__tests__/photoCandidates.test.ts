import { buildCommonsPage } from '../../../../../test/fakes/fakeCommonsServer';
import { selectPhotoCandidates } from '../photoCandidates';

function selectFromFile(file) {
  return selectPhotoCandidates([buildCommonsPage({ pageId: 1, ...file })]);
}

describe('selectPhotoCandidates', () => {
  it.each(['CC BY 2.0', 'CC BY-SA 4.0', 'CC BY-SA 3.0 de', 'CC-BY-SA-3.0', 'CC0', 'Public domain'])(
    'accepts the license %s',
    license => {
      expect(selectFromFile({ metadata: { LicenseShortName: license } })).toHaveLength(1);
    },
  );

  it.each(['CC BY-NC 4.0', 'CC BY-ND 2.0', 'CC BY-NC-SA 3.0', 'GFDL 1.2', undefined])(
    'rejects the license %s',
    license => {
      expect(selectFromFile({ metadata: { LicenseShortName: license } })).toEqual([]);
    },
  );

  it('accepts a public domain photo without an author', () => {
    const metadata = { LicenseShortName: 'CC0', Artist: undefined };

    expect(selectFromFile({ metadata })[0].credit.author).toBe('');
  });

  it.each([
    ['needs attribution but names no author', { metadata: { Artist: undefined } }],
    ['has a credit too long to display', { metadata: { Artist: 'Ada '.repeat(50) } }],
    ['is nominated for deletion', { metadata: { DeletionReason: 'copyright violation' } }],
    ['has personality rights', { metadata: { Restrictions: 'personality' } }],
    ['is a herbarium sheet', { category: 'Herbarium specimens of Aloe' }],
    ['is a map', { title: 'Aloe vera range map' }],
    ['is not a JPEG', { imageInfo: { mime: 'application/pdf' } }],
    ['is too small', { imageInfo: { width: 320, height: 240 } }],
    ['is a panorama', { imageInfo: { width: 9000, height: 2000 } }],
    ['has no thumbnail', { imageInfo: { thumburl: undefined } }],
    ['has no metadata', { imageInfo: { extmetadata: [] } }],
  ])('rejects a file that %s', (_description, file) => {
    expect(selectFromFile(file)).toEqual([]);
  });

  it.each([
    ['<a href="/a" title="a > b">Forest &amp; Kim Starr</a>', 'Forest & Kim Starr'],
    ['Ren&eacute;e&#160;M&#xFC;ller', 'Renée Müller'],
    ['<ul><li>Ada</li><li>Grace</li></ul>\n\t', 'Ada Grace'],
    ['Ada<span style="display: none;">Ada</span>', 'Ada'],
    ['<style>.a{color:red}</style>Ada', 'Ada'],
  ])('converts the credit %p to plain text', (html, expected) => {
    expect(selectFromFile({ metadata: { Artist: html } })[0].credit.author).toBe(expected);
  });

  it('prefers the wording that the author requires', () => {
    const [candidate] = selectFromFile({ metadata: { Attribution: '© Ada Lovelace' } });

    expect(candidate.credit.author).toBe('© Ada Lovelace');
  });

  it('puts potted plants first, then follows the search order', () => {
    const files = [{ pageId: 2 }, { pageId: 3, title: 'Potted aloe' }, { pageId: 1 }];

    const candidates = selectPhotoCandidates(files.map(file => buildCommonsPage(file)));

    expect(candidates.map(candidate => candidate.pageId)).toEqual([3, 1, 2]);
  });
});
