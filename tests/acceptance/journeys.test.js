import { JOURNEYS } from './allJourneys';
import { createPhoneApp, withPhoneApp } from './phoneApp';

withPhoneApp();

test.each(Object.keys(JOURNEYS))('%s', (name) => JOURNEYS[name](createPhoneApp(), expect));
