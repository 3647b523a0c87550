import Page from '../components/Page';
import Text from '../components/Text';
import { PARAMETERS } from '../rules/parameters';
import { useActions, useSelect } from '../state/storesContext';
import { thresholdsOf } from '../state/thresholds';
import { useActiveProfile, useUnits } from './hooks/selections';
import ThresholdForm from './thresholds/ThresholdForm';

function Limits({ profileId, parameter }) {
  const { save } = useActions('thresholds');
  return (
    <ThresholdForm
      parameter={parameter}
      units={useUnits()}
      threshold={useSelect('thresholds', (state) => thresholdsOf(state, profileId)[parameter.key])}
      onSave={(threshold) => save(profileId, parameter.key, threshold)}
    />
  );
}

export default function ThresholdsScreen() {
  const { id, name } = useActiveProfile();
  return (
    <Page>
      <Text tone="onPage">{`Limits for ${name}. Live shows an alarm, with no sound, while a value is outside them. Changes apply at once.`}</Text>
      {PARAMETERS.map((parameter) => (
        <Limits key={parameter.key} profileId={id} parameter={parameter} />
      ))}
    </Page>
  );
}
