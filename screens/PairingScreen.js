import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../components/Button';
import Card from '../components/Card';
import Message, { Spinner } from '../components/Message';
import Notice from '../components/Notice';
import Page from '../components/Page';
import Text from '../components/Text';
import { SENSORS, sensorOfModel } from '../rules/sensors/catalogue';
import { isRunning } from '../state/recording/recorder';
import { useCommands, useSelect } from '../state/storesContext';
import { useAttempt } from './hooks/useAttempt';
import SensorCard from './sensor/SensorCard';
import { describeStrength, linkInBrief } from './sensor/sensorWords';

const INVITATION = `Then tap it below. The app works with the ${SENSORS.map(({ product }) => product).join(' and the ')}.`;

const BLOCKED = {
  off: { title: 'Turn on Bluetooth', text: 'The search starts as soon as it is on.' },
  denied: {
    title: 'Bluetooth is not allowed',
    text: 'Allow this app to use Bluetooth (on Android: nearby devices, or location).',
  },
  unsupported: { title: 'No Bluetooth', text: 'This phone has no Bluetooth LE, so it cannot reach a sensor.' },
  locationOff: {
    title: 'Turn on Location',
    text: 'This version of Android finds sensors only while Location is on. The app does not use your position.',
  },
  tooOften: {
    title: 'The search could not start',
    text: 'Android allows only a few searches in a row. Wait half a minute.',
  },
  failed: { title: 'The search failed', text: 'Turn Bluetooth off and on, then search again.' },
  empty: { title: 'No sensor found', text: 'Put it on your finger so that it turns on, and keep it near the phone.' },
  recording: { title: 'Recording', text: 'Stop the recording before you change sensor.' },
};

const FAILURES = {
  failed: ({ name, model }) => `Could not connect to ${name}. ${sensorOfModel(model).connectHint}`,
  wrongService: ({ name }) => `${name} has the name of a supported sensor, but does not work like one.`,
};

export default function PairingScreen({ navigation, route }) {
  const attempt = useAttempt();
  const state = useSelect('sensor');
  const recording = useSelect('recorder', isRunning);
  const [failed, setFailed] = useState(null);
  const { radio, scan, link, sensor, pairingId, stopScan } = state;
  const { searchForSensors, pairSensor } = useCommands();
  const current = link === 'connected' ? sensor : null;
  const found = state.found.filter(({ id }) => id !== current?.id);
  const searching = scan === 'scanning' || (scan === 'waiting' && !BLOCKED[radio]);
  const empty = scan === 'done' && found.length === 0 && !current;
  const blocked = BLOCKED[radio] ?? (recording ? BLOCKED.recording : BLOCKED[empty ? 'empty' : scan]);
  const { title, text } = blocked ?? { title: `Put ${current ? 'another' : 'your'} sensor on`, text: INVITATION };

  // A failure is about the list that it was tapped in, and about a sensor that has not connected since.
  if (failed && (searching || failed.sensor.id === current?.id)) setFailed(null);

  useFocusEffect(
    useCallback(() => {
      searchForSensors();
      return stopScan;
    }, [searchForSensors, stopScan]),
  );

  const leave = () =>
    route.params?.from === 'Recovery' ? navigation.goBack() : navigation.popTo('Tabs', { screen: 'Live' });

  async function pair(one) {
    setFailed(null);
    const outcome = await pairSensor(one.id);
    if (outcome === 'connected' && navigation.isFocused()) leave();
    if (FAILURES[outcome]) setFailed({ sensor: one, text: FAILURES[outcome](one) });
  }

  return (
    <Page>
      {current && <SensorCard sensor={current} status={linkInBrief(state)} onPress={leave} />}
      <Message icon="bluetooth" title={title} text={text}>
        {radio === 'denied' && (
          <Button title="Open settings" onPress={() => attempt('Could not open settings', state.openSettings)} />
        )}
      </Message>
      {failed && <Notice spoken text={failed.text} />}
      {!blocked &&
        found.map((one) => (
          <SensorCard
            key={one.id}
            sensor={one}
            status={describeStrength(one.rssi)}
            connecting={one.id === pairingId}
            onPress={() => attempt('Could not pair', () => pair(one))}
          />
        ))}
      {searching && (
        <Card style={styles.searching}>
          <Spinner label="Searching" />
          <Text>Searching…</Text>
        </Card>
      )}
      {!searching && !recording && !pairingId && radio !== 'off' && radio !== 'unsupported' && (
        <Button title="Search again" icon="refresh" onPress={searchForSensors} />
      )}
      {!state.device && <Button kind="quiet" title="Not now" onPress={leave} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  searching: { flexDirection: 'row', justifyContent: 'center' },
});
