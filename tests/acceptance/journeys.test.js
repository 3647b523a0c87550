import { JOURNEYS } from './journeys';
import { createPhoneApp, withPhoneApp } from './phoneApp';

withPhoneApp();

test.each(Object.keys(JOURNEYS))('%s', (name) => JOURNEYS[name](createPhoneApp(), expect));
