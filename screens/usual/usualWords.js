import { formatRange, placeInRange } from '../../rules/usualRange';
import { plural } from '../../rules/wording';

const PLACES = { within: 'Within', above: 'Above', below: 'Below' };

export const SESSION_NOUNS = { short: 'reading', long: 'long recording', recovery: 'test' };

export const describePlace = (parameter, value, range) =>
  `${PLACES[placeInRange(parameter, value, range)]} your usual ${formatRange(parameter, range)}`;

export const describeMissing = (kind, missing) =>
  `Your usual range needs ${plural(missing, `more ${SESSION_NOUNS[kind]}`)}`;

export const describeTooFew = (kind) => `Too few earlier ${SESSION_NOUNS[kind]}s for a usual range`;
