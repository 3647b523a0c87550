const { DateTimeFormat } = Intl;

afterEach(() => jest.restoreAllMocks());

test.each([
  ['en-US', '2027-01-05', 'Jan 5 – Jan 6, 2027'],
  ['en-US', '2027-01-06', 'Jan 6, 2027'],
  ['en-US', '2026-01-06', 'Jan 6, 2026 – Jan 6, 2027'],
  ['de-DE', '2027-01-05', '5. Jan. – 6. Jan. 2027'],
  ['ja-JP', '2027-01-05', '2027年1月5日 – 1月6日'],
  ['ja-JP', '2026-12-31', '2026年12月31日 – 2027年1月6日'],
  ['hu-HU', '2027-01-05', '2027. jan. 5. – jan. 6.'],
])('in %s, the dates from %s to 2027-01-06 read %s', (locale, from, words) => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((_, options) => new DateTimeFormat(locale, options));
  jest.isolateModules(() => {
    const { formatDateRange } = require('../../rules/text/time');
    expect(formatDateRange([Date.parse(from)], [Date.parse('2027-01-06')])).toBe(words);
  });
});
