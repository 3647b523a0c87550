import Row, { Fill } from '../../components/Row';
import { PARAMETER } from '../../rules/parameters';
import { useTextScale } from '../../theme/useTextScale';
import LiveValue from './LiveValue';

/** SpO2 and pulse, side by side. */
export default function ValuePair(props) {
  const statusLines = useTextScale() > 1.15 ? 2 : 1;
  return (
    <Row style={{ alignItems: 'stretch' }}>
      {[PARAMETER.spo2, PARAMETER.pr].map((parameter) => (
        <Fill key={parameter.key}>
          <LiveValue parameter={parameter} statusLines={statusLines} {...props} />
        </Fill>
      ))}
    </Row>
  );
}
