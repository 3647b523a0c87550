import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import { dateInWords } from '../rules/text/dateWords';
import Chip from './Chip';
import Row from './Row';
import Text from './Text';

/** A local date, as 2027-01-06, no later than `latest`. iOS shows its own control, and Android opens its calendar. */
export default function DateField({ label, date, latest, onChange }) {
  const picker = {
    mode: 'date',
    value: parseISO(date),
    maximumDate: parseISO(`${latest}T23:59`),
    onValueChange: (_, picked) => onChange(lightFormat(picked, 'yyyy-MM-dd')),
  };
  return (
    <Row spread>
      <Text bold>{label}</Text>
      {Platform.OS === 'ios' ? (
        <DateTimePicker {...picker} display="compact" accessibilityLabel={label} />
      ) : (
        <Chip
          icon="calendar-outline"
          text={dateInWords(date)}
          aria-label={`${label}: ${dateInWords(date)}`}
          onPress={() => DateTimePickerAndroid.open(picker)}
        />
      )}
    </Row>
  );
}
