import { refuseIf } from '../../rules/errors';

/** A recording keeps the sensor that it began with. */
export function createSensorCommands({ sensor, recorder }) {
  const isRecording = () => recorder.getState().isRunning();

  const unlessRecording = (action, command) => async (argument) => {
    refuseIf(isRecording() && `Stop the recording before you ${action}.`);
    return command(argument);
  };

  const { startScan, pair, follow, forget } = sensor.getState();
  return {
    /** Not while recording, because a scan holds up reconnecting. */
    async searchForSensors() {
      if (!isRecording()) await startScan();
    },

    pairSensor: unlessRecording('change sensor', pair),
    followSensor: unlessRecording('change sensor', follow),
    forgetSensor: unlessRecording('forget the sensor', forget),
  };
}
