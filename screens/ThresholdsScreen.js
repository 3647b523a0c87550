import Page from '../components/Page';
import Text from '../components/Text';
import { PARAMETERS } from '../rules/parameters';
import { useActiveProfile, useUnits } from './hooks/selections';
import ThresholdForm from './thresholds/ThresholdForm';
import { useLimitsForm } from './thresholds/useLimitsForm';

export default function ThresholdsScreen() {
  const { id, name } = useActiveProfile();
  const form = useLimitsForm(id);
  const units = useUnits();
  return (
    <Page>
      <Text tone="onPage">{`Limits for ${name}. Live shows a silent alarm while a value is outside them. Changes apply at once.`}</Text>
      {PARAMETERS.map((parameter) => (
        <ThresholdForm key={parameter.key} form={form} parameter={parameter} units={units} />
      ))}
    </Page>
  );
}
