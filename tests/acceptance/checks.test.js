import { CHECKS, COLOUR_CHECKS } from './checks';
import { createPhoneApp, withPhoneApp } from './phoneApp';

withPhoneApp();

test.each(Object.keys(CHECKS))('%s', (name) => CHECKS[name](createPhoneApp(), expect));

test.each(COLOUR_CHECKS)('%s, by night', (name) => CHECKS[name](createPhoneApp('night'), expect));
