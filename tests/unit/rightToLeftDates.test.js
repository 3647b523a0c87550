import { textWidth } from '../../rules/charts/labels';
import { formatter } from '../../rules/text/time';

const TIME = { hour: 'numeric', minute: '2-digit' };
const AT = Date.UTC(2027, 0, 4, 22, 13);
const { DateTimeFormat } = Intl;

function timeIn(locale) {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementationOnce((_, options) => new DateTimeFormat(locale, options));
  return { ours: formatter(TIME)(AT), plain: new DateTimeFormat(locale, { ...TIME, timeZone: 'UTC' }).format(AT) };
}

afterEach(() => jest.restoreAllMocks());

test('an Arabic time is set apart, so that "8 h 41 min" after it does not read "h 41 min 8"', () => {
  const { ours, plain } = timeIn('ar-EG');
  expect(ours).toBe(`\u200e\u2068${plain}\u2069`);
  expect(textWidth(ours, 12)).toBe(textWidth(plain, 12));
});

test('a time that runs from left to right gains nothing', () => {
  const { ours, plain } = timeIn('pt-BR');
  expect(ours).toBe(plain);
});
